import { array, boolean, number, object, string } from 'yup';

import { API_ERROR_STATUSES, type ApiErrorCode } from '@/domain/syncProtocol';

/** Checks the envelope only: the store validates each record, so that one cannot block a page. */
export const restoreResponseSchema = object({
  epoch: string().required(),
  cursor: number().required().integer().min(0),
  hasMore: boolean().required(),
  records: array().required(),
}).required();

export const syncResponseSchema = restoreResponseSchema.shape({
  rejectedChanges: array(object({ index: number().required() }).required()).required(),
});

export const entitlementSchema = object({
  premium: boolean().required(),
  expiresAt: string().nullable().defined(),
  inTrial: boolean().required(),
}).required();

export const errorResponseSchema = object({
  code: string()
    .required()
    .oneOf(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
}).required();
