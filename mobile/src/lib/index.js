export * from './countries';
export * from './dates';
export * from './labels';
export * from './members';
export * from './numbers';
export * from './text';
