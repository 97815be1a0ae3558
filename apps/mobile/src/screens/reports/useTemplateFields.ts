import { findTemplate, type Report, type TemplateField } from '@toeboard/shared';
import { useAppSelector } from '../../hooks';
import { selectConfig } from '../../store';

/** The fields of the version that the report was started on, or undefined while it is not cached. */
export function useTemplateFields(report: Report | undefined): TemplateField[] | undefined {
  const config = useAppSelector(selectConfig);
  if (!config || !report) return undefined;
  return findTemplate(config, report.type, report.template_version)?.fields;
}
