import {FAKE_BILLING_MODES, type FakeBillingMode} from '../../fakes/billing';
import type {Preview} from '../preview';

export function BillingControls({preview}: {preview: Preview}) {
  const {billing} = preview.services;
  return (
    <fieldset>
      <legend>Store</legend>
      <label>
        Next answer{' '}
        <select
          defaultValue={billing.mode}
          onChange={event => {
            billing.mode = event.target.value as FakeBillingMode;
          }}>
          {FAKE_BILLING_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
      <button onClick={() => billing.grantPlan('yearly')}>
        Grant or approve Premium
      </button>
      <button onClick={() => billing.expireSubscription()}>
        Expire Premium
      </button>
    </fieldset>
  );
}
