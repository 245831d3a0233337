export * from './useCurrentTime';
export * from './useDebouncedValue';
export * from './useMeasuredWidth';
export * from './useOnlineLoad';
