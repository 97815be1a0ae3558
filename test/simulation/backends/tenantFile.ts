import { CONSTRUCTION_TENANT, type TenantFile } from '../../../dev/demo';

/** Its checklist is short, so that a run takes few events. */
export const SIMULATION_TENANT: TenantFile = {
  ...CONSTRUCTION_TENANT,
  checklists: [
    {
      key: 'scaffold',
      name: 'Scaffold check',
      items: [
        { id: 'toe-boards', text: 'Toe boards fitted' },
        { id: 'guard-rails', text: 'Guard rails secure' },
      ],
    },
  ],
};

export const INCIDENT_ANSWERS = {
  treatment: 'None',
  work_stopped: false,
  immediate_action: 'Cordon',
};

export const DUE_DATE = '2027-03-15';
