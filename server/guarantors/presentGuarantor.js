import { presentPerson } from '../people/personFields.js';

export function presentGuarantor(guarantor, member) {
  return { blacklisted: guarantor.blacklistReason !== null, ...presentPerson(guarantor, member) };
}

/** Returns the guarantors behind `links`, each with the relation that its link holds. */
export function presentLinkedGuarantors(links, guarantorsById, member) {
  return links.map(({ guarantorId, relation }) => {
    const guarantor = presentGuarantor(guarantorsById[guarantorId], member);
    return { ...guarantor, relation: relation ?? guarantor.relation };
  });
}
