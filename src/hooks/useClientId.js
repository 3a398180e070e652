import { useState } from 'react';
import { createClientId } from '../services/clientId.js';

/** One clientId for the life of a form, so that saving it twice saves once. */
export function useClientId() {
  const [clientId] = useState(createClientId);
  return clientId;
}
