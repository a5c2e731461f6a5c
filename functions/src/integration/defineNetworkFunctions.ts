import { defineGetIntegration } from './callables/getIntegration';
import { defineTestIntegration } from './callables/testIntegration';
import { defineUpdateIntegration } from './callables/updateIntegration';
import { defineJobTrigger } from './jobs/onIntegrationJobCreated';
import type { AddressPolicy } from './jsonApi/addressPolicy';

export interface NetworkDependencies {
  /** Limits the CRM addresses to which the server connects. */
  isAddressAllowed: AddressPolicy;
  /** Returns the address of `exchangeWith1c`. */
  getExchangeUrl: () => string;
}

/** Defines the functions that depend on the network in which they run. */
export function defineNetworkFunctions({ isAddressAllowed, getExchangeUrl }: NetworkDependencies) {
  return {
    getIntegration: defineGetIntegration(getExchangeUrl),
    updateIntegration: defineUpdateIntegration(isAddressAllowed),
    testIntegration: defineTestIntegration(isAddressAllowed),
    onIntegrationJobCreated: defineJobTrigger(isAddressAllowed),
  };
}
