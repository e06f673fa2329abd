import {setStorePurchase} from '../../store/entitlement';
import type {AppStore} from '../../store/store';
import {FakeBilling} from '../fakes/billing';

/** Starts the yearly plan's free trial, with no server. */
export async function grantTestPremium(store: AppStore): Promise<void> {
  store.dispatch(setStorePurchase(await new FakeBilling().grantPlan('yearly')));
}
