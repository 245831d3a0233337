export * from './useCurrentTime';
export * from './useDebouncedValue';
export * from './useDetailHandoff';
export * from './useMeasuredWidth';
export * from './useOnlineLoad';
