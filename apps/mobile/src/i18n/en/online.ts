export const online = {
  servicesTitle: 'Online Services',
  formTitle: 'Service',
} as const;
