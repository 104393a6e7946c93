import { ApiError } from '@tele/contract/api';
import { commonErrorLabels } from '../i18n/common-strings';
import { useLanguage } from '../i18n/language';
import { NetworkError } from '../sync/api-client';
import { useFeatures, type AppFeature } from './feature';

type LabelKind = keyof NonNullable<AppFeature['labels']>;
type Details = Record<string, string>;

/** Returns a lookup in every feature's labels of `kind`. */
export function useLabels(
  kind: LabelKind,
): (code: string, details?: Details) => string | undefined {
  const language = useLanguage();
  const features = useFeatures();
  return (code, details = {}) => {
    const label = features.map(({ labels }) => labels?.[kind]?.[language][code]).find(Boolean);
    return typeof label === 'function' ? label(details) : label;
  };
}

/** Returns a function that words an API error code or a validation code for the user. */
export function useErrorCodeFormatter(): (code: string, details?: Details) => string {
  const findLabel = useLabels('errors');
  const commonLabels = commonErrorLabels[useLanguage()];
  return (code, details) =>
    findLabel(code, details) ?? (commonLabels as Details)[code] ?? commonLabels.unknownCode;
}

/** Returns a function that words any thrown value for the user. */
export function useErrorFormatter(): (error: unknown) => string {
  const formatErrorCode = useErrorCodeFormatter();
  return (error) => {
    if (error instanceof ApiError) return formatErrorCode(error.code, error.details);
    return formatErrorCode(error instanceof NetworkError ? 'network' : 'unexpected');
  };
}
