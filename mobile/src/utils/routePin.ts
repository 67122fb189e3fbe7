import { Pin } from '@turnout/contract';

/** Returns the pin in a route's `params`, or undefined if it is invalid. A link passes numbers as strings. */
export const pinOfRoute = (params?: {
  lat?: number | string;
  lng?: number | string;
  label?: string;
}): Pin | undefined =>
  Pin.safeParse({
    lat: parseFloat(String(params?.lat)),
    lng: parseFloat(String(params?.lng)),
    label: params?.label,
  }).data;
