export { InspectionCard } from './InspectionCard';
export { RunCard } from './RunCard';
export { useOpenInspection } from './useOpenInspection';
