import { createContext, use } from 'react';

import type { Api } from '@/api/client';
import type { Database } from '@/db/database';
import type { Services } from '@/services/types';

export interface Dependencies {
  services: Services;
  api: Api;
  database: Database;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('DependenciesContext has no provider above this component');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useApi(): Api {
  return useDependencies().api;
}

export function useDatabase(): Database {
  return useDependencies().database;
}
