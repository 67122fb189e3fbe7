import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ConfirmDialog, type Question } from './ConfirmDialog';

type Confirm = (question: Question) => Promise<boolean>;

interface Asked {
  key: number;
  question: Question;
  resolve(confirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm>(async () => false);

/** Gives a function that asks in a dialog, and resolves with whether the user confirmed. */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked | null>(null);
  const count = useRef(0);
  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve =>
        setAsked({ key: count.current++, question, resolve }),
      ),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <ConfirmDialog
          key={asked.key}
          {...asked.question}
          onAnswer={confirmed => {
            setAsked(current => (current === asked ? null : current));
            asked.resolve(confirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}
