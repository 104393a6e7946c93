import { languageSchema, type Language } from '@tele/contract/common';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDevice } from '../device/context';
import { createRequiredContext } from '../runtime/required-context';
import type { Strings } from './strings';

export type LanguageSetting = Language | 'device';

interface LanguageState {
  language: Language;
  setting: LanguageSetting;
  changeSetting: (setting: LanguageSetting) => void;
}

const PREFERENCE_KEY = 'language';

const [LanguageStateProvider, useLanguageState] = createRequiredContext<LanguageState>('Language');
export { useLanguageState };

export function LanguageProvider({
  onChange,
  children,
}: PropsWithChildren<{ onChange?: (language: Language) => void }>): ReactElement {
  const { preferences, languageTags } = useDevice();
  const [setting, setSetting] = useState<LanguageSetting>(
    () => languageSchema.safeParse(preferences.getValue(PREFERENCE_KEY)).data ?? 'device',
  );
  const language = setting === 'device' ? findSupportedLanguage(languageTags) : setting;
  useEffect(() => onChange?.(language), [onChange, language]);

  const state = useMemo<LanguageState>(
    () => ({
      language,
      setting,
      changeSetting(newSetting) {
        preferences.setValue(PREFERENCE_KEY, newSetting);
        setSetting(newSetting);
      },
    }),
    [language, setting, preferences],
  );
  return <LanguageStateProvider value={state}>{children}</LanguageStateProvider>;
}

export function useLanguage(): Language {
  return useLanguageState().language;
}

export function useStrings<Texts>(strings: Strings<Texts>): Texts {
  return strings[useLanguage()];
}

function findSupportedLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map((tag) => languageSchema.safeParse(tag.split('-')[0]).data);
  return languages.find(Boolean) ?? 'en';
}
