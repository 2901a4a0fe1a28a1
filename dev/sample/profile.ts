// The sample passenger's details, for the seed and the workbench.

export const SAMPLE_EMAIL = 'marina@example.com';

export const SAMPLE_PROFILE = {
  name: 'Marina Alves',
  phone: '+5511900000142',
  addressStreet: 'Rua Porto Seguro',
  addressNumber: '120',
  addressDistrict: 'Luz',
  addressCity: 'São Paulo',
};
