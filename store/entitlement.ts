import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Plan, StorePurchase} from '../services/billing';

/** Google refunds a purchase that our server has not acknowledged by then. */
const UNVERIFIED_PREMIUM_MS = 3 * 24 * 60 * 60_000;

interface Entitlement {
  premium: boolean;
  plan: Plan | null;
  expiresAt: number | null;
  inTrial: boolean;
  /** The server's signed statement, which Premium routes require. */
  proof: string | null;
}

interface EntitlementState extends Entitlement {
  purchase: StorePurchase | null;
  /** When to send `purchase` to the server next. */
  nextVerificationAt: number;
}

interface Verification {
  purchaseId: string;
  entitlement: Entitlement;
  nextVerificationAt: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  proof: null,
};

const initialState: EntitlementState = {
  ...NO_ENTITLEMENT,
  purchase: null,
  nextVerificationAt: 0,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: create => ({
    /**
     * Grants Premium on the store's report until the server has answered. A
     * known purchase changes nothing, so it cannot overrule the server.
     */
    setStorePurchase: create.preparedReducer(
      (purchase: StorePurchase | null) => ({
        payload: {purchase, now: Date.now()},
      }),
      (state, {payload: {purchase, now}}) => {
        if (purchase === null) {
          return initialState;
        }
        if (purchase.id === state.purchase?.id) {
          return state;
        }
        const expiresAt = purchase.expiresAt ?? now + UNVERIFIED_PREMIUM_MS;
        return {
          ...initialState,
          purchase,
          premium: true,
          plan: purchase.plan,
          inTrial: purchase.inTrial,
          expiresAt,
        };
      },
    ),

    setVerification: create.reducer(
      (state, {payload}: PayloadAction<Verification>) => {
        const {purchaseId, entitlement, nextVerificationAt} = payload;
        if (purchaseId === state.purchase?.id) {
          Object.assign(state, entitlement, {nextVerificationAt});
        }
      },
    ),

    expireEntitlement: create.reducer(state => {
      Object.assign(state, NO_ENTITLEMENT);
    }),
  }),
  selectors: {
    selectEntitlement: state => state,
    selectIsPremium: state => state.premium,
  },
});

export const {expireEntitlement, setStorePurchase, setVerification} =
  entitlementSlice.actions;
export const {selectEntitlement, selectIsPremium} = entitlementSlice.selectors;
