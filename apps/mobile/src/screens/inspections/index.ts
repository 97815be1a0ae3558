export { InspectionCard } from './InspectionCard';
export { InspectionStatusChip } from './InspectionStatusChip';
export { RunCard } from './RunCard';
export { useOpenInspection } from './useOpenInspection';
