import { useEffect, useState } from 'react';
import type { Phone } from '../standIns/phone';
import type { PhoneState } from '../standIns/phoneState';

export function usePhoneState<Part extends keyof PhoneState>(
  phone: Phone,
  part: Part,
): PhoneState[Part] {
  const [value, setValue] = useState(() => phone.get(part));
  useEffect(() => phone.follow(part, setValue), [phone, part]);
  return value;
}
