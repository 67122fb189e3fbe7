import { OrgPolicy, routes, type Organization } from '@turnout/contract';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { typedNumber } from '../../utils/typedNumber';

const { updateIntervalSec, staleAfterSec, realertAfterSec, textAfterSec } =
  OrgPolicy.shape;

/** The organization's name and policy as they are typed. */
export const PolicyDraft = OrgPolicy.extend({
  ...routes.renameOrg.body.shape,
  updateIntervalSec: typedNumber(updateIntervalSec),
  staleAfterSec: typedNumber(staleAfterSec),
  realertAfterSec: typedNumber(realertAfterSec),
  textAfterSec: typedNumber(textAfterSec),
});

export type PolicyControl = Control<
  z.input<typeof PolicyDraft>,
  unknown,
  z.output<typeof PolicyDraft>
>;

export const draftOf = ({
  name,
  policy,
}: Organization): z.input<typeof PolicyDraft> => ({
  ...policy,
  name,
  updateIntervalSec: String(policy.updateIntervalSec),
  staleAfterSec: String(policy.staleAfterSec),
  realertAfterSec: String(policy.realertAfterSec),
  textAfterSec: String(policy.textAfterSec),
});
