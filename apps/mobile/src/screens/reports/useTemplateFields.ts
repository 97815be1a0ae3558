import type { Report, TemplateField } from '@toeboard/shared';
import { useAppSelector } from '../../hooks';
import { selectConfig } from '../../store';
import { findTemplateFields } from './findTemplateFields';

export function useTemplateFields(report: Report | undefined): TemplateField[] | undefined {
  const config = useAppSelector(selectConfig);
  return report && findTemplateFields(config, report);
}
