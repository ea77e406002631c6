export * from './brandFactories';
export * from './campaignFactories';
export * from './factories';
export { createFakeAdapters, createFakePushGateway } from './fakeAdapters';
export { API_URL, createErrorResponse, installFakeApi } from './fakeApi';
export { FakeSocket } from './FakeSocket';
export * from './interactions';
export * from './moderationFactories';
export { getLocation, renderApp, renderScreen, setOnline, waitForPathname } from './renderScreen';
