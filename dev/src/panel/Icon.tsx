/** A Material icon, by its ligature. */
export const Icon = ({ name }: { name: string }) => (
  <span className="icon" aria-hidden>
    {name}
  </span>
);
