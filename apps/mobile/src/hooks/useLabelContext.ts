import { useTranslation } from 'react-i18next';
import { useFormatters, useTerms } from '../i18n';
import type { LabelContext } from '../i18n/labelContext';
import { useLocale } from '../providers/LocaleContext';
import { selectConfig } from '../store';
import { useAppSelector } from './storeHooks';

export function useLabelContext(): LabelContext {
  const { t } = useTranslation();
  const locale = useLocale();
  return { t, locale, config: useAppSelector(selectConfig), ...useTerms(), ...useFormatters() };
}
