import type {AppRuntime} from '../store/runtime';
import {startConnectivity} from './connectivity';
import {startCrashReports} from './crashReports';
import {startDiscogsSync} from './discogs/startDiscogsSync';
import {startEntitlement} from './entitlement';
import {startLearning} from './learning/startLearning';
import {startSpinePhotoCleanup} from './spinePhotoCleanup';
import {startSync} from './startSync';
import {startUsage} from './usage';

const BACKGROUND_TASKS = [
  startConnectivity,
  startCrashReports,
  startDiscogsSync,
  startEntitlement,
  startLearning,
  startSpinePhotoCleanup,
  startSync,
  startUsage,
];

/** The tasks run for as long as the app does. */
export function startBackgroundTasks(runtime: AppRuntime): void {
  BACKGROUND_TASKS.forEach(startTask => startTask(runtime));
}
