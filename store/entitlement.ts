import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Plan} from '../services/billing';

export interface Entitlement {
  premium: boolean;
  plan: Plan | null;
  expiresAt: number | null;
  inTrial: boolean;
}

interface EntitlementState extends Entitlement {
  /** The store purchase that the other fields describe. */
  purchaseId: string | null;
  /** The server's signed statement, which Premium routes require. */
  proof: string | null;
  /** When to ask the server again. Null until it has answered once. */
  nextVerificationAt: number | null;
}

const initialState: EntitlementState = {
  premium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  purchaseId: null,
  proof: null,
  nextVerificationAt: null,
};

interface ReportedPurchase {
  purchaseId: string;
  plan: Plan;
  expiresAt: number;
  inTrial: boolean;
}

interface Verification {
  purchaseId: string;
  entitlement: Entitlement;
  proof: string | null;
  nextVerificationAt: number;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /**
     * Grants Premium on the store's word until the server has answered. A known
     * purchase changes nothing, so it cannot overrule the server's refusal.
     */
    purchaseReported: (state, {payload}: PayloadAction<ReportedPurchase>) =>
      payload.purchaseId === state.purchaseId
        ? state
        : {...state, ...payload, premium: true, nextVerificationAt: null},

    purchaseVerified: (state, {payload}: PayloadAction<Verification>) => {
      const {entitlement, ...verification} = payload;
      return payload.purchaseId === state.purchaseId
        ? {...entitlement, ...verification}
        : state;
    },

    purchaseRemoved: () => initialState,

    entitlementExpired: state => ({...state, premium: false, proof: null}),
  },
  selectors: {
    selectEntitlement: state => state,
    selectIsPremium: state => state.premium,
    selectPremiumProof: state => state.proof,
  },
});

export const {
  entitlementExpired,
  purchaseRemoved,
  purchaseReported,
  purchaseVerified,
} = entitlementSlice.actions;

export const {selectEntitlement, selectIsPremium, selectPremiumProof} =
  entitlementSlice.selectors;
