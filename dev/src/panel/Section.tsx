import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface Props {
  icon: string;
  title: string;
  children: ReactNode;
}

export const Section = ({ icon, title, children }: Props) => (
  <section aria-label={title}>
    <h2>
      <Icon name={icon} />
      {title}
    </h2>
    {children}
  </section>
);
