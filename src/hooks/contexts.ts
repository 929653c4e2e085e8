import { createContext, useContext, type Context } from 'react';
import type { Preferences } from '../services/preferences/preferences';
import type { Services } from '../services/services';
import type { MemberRuntime } from '../sync/member-runtime';

export interface PreferencesController {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);
export const PreferencesContext = createContext<PreferencesController | null>(
  null,
);
export const MemberRuntimeContext = createContext<MemberRuntime | null>(null);

function useRequiredContext<TValue>(
  context: Context<TValue | null>,
  name: string,
): TValue {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePreferences(): PreferencesController {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

export function useMemberRuntime(): MemberRuntime {
  return useRequiredContext(MemberRuntimeContext, 'MemberRuntimeContext');
}
