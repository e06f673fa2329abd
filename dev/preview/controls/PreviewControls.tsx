import type {Preview} from '../preview';
import {BillingControls} from './BillingControls';
import {CameraControls} from './CameraControls';
import {DiscogsControls} from './DiscogsControls';
import {MailControls} from './MailControls';
import {PhoneControls} from './PhoneControls';
import {ShelfControls} from './ShelfControls';

export function PreviewControls({preview}: {preview: Preview}) {
  return (
    <>
      <PhoneControls preview={preview} />
      <CameraControls preview={preview} />
      <ShelfControls preview={preview} />
      <BillingControls preview={preview} />
      <DiscogsControls preview={preview} />
      <MailControls preview={preview} />
    </>
  );
}
