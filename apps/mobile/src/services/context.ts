import type { SqlDatabase } from '@lutrin/lexicon';
import { createContext, useContext, type Context } from 'react';
import type { AppServices } from './types';

export const ServicesContext = createContext<AppServices | null>(null);
export const ContentDatabaseContext = createContext<SqlDatabase | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useContentDatabase(): SqlDatabase {
  return useRequiredContext(ContentDatabaseContext, 'ContentDatabaseContext');
}
