export default [{ name: 'welcome', path: '/welcome' }];
