import { formatCnic } from '../cnic.js';
import { formatPhone } from '../phone.js';
import { renderUserText } from './html.js';

/** The fields, for renderFields, that identify a customer or guarantor after their name. */
export function listPersonFields(person) {
  return [
    { label: 'Father', value: renderUserText(person.fatherName) },
    { label: 'CNIC', value: formatCnic(person.cnic) },
    { label: 'Mobile', value: formatPhone(person.mobile) },
    { label: 'Address', value: renderUserText(person.address) },
  ];
}

/** The numbers that are recorded for a plan's product. */
export function listProductNumbers(plan) {
  return [
    {
      label: plan.category === 'mobile' ? 'IMEI / serial' : 'Serial no.',
      value: renderUserText(plan.serial),
    },
    { label: 'Engine no.', value: renderUserText(plan.engineNumber) },
    { label: 'Chassis no.', value: renderUserText(plan.chassisNumber) },
    { label: 'Registration no.', value: renderUserText(plan.registrationNumber) },
    { label: 'Khata no.', value: renderUserText(plan.khataNumber) },
  ].filter(({ value }) => value);
}
