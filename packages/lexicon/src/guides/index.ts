export * from './guides';
export * from './schema';
export * from './searchGuides';
