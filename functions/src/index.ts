import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createApi } from './createApi';

initializeApp();

// `cors` is unset: the deployed function then allows no browser origin, while the emulator allows
// the browser preview. `maxInstances` bounds the bill.
export const api = onRequest(
  { region: 'us-central1', invoker: 'public', memory: '512MiB', maxInstances: 10 },
  createApi(getAuth(), getFirestore()),
);
