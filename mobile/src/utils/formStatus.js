import { createContext, useCallback, useContext, useEffect, useState } from 'react';

const IDLE = { saving: false, unknown: false, submits: 0 };

const StatusContext = createContext(IDLE);
const ReportContext = createContext(() => {});

/** Wraps a screen, so that its fields and its leave guard know how its form stands. */
export const FormStatusProvider = ({ children }) => {
  const [status, setStatus] = useState(IDLE);
  const report = useCallback(
    (name, value) => setStatus(held => (held[name] === value ? held : { ...held, [name]: value })),
    [],
  );
  return (
    <ReportContext value={report}>
      <StatusContext value={status}>{children}</StatusContext>
    </ReportContext>
  );
};

/** Whether the form is `saving`, whether the outcome of a save is `unknown`, and its `submits`. */
export const useFormStatus = () => useContext(StatusContext);

/** Sets one part of the status for as long as the caller is mounted. */
export const useReportFormStatus = (name, value) => {
  const report = useContext(ReportContext);
  useEffect(() => {
    if (!value) return undefined;
    report(name, value);
    return () => report(name, IDLE[name]);
  }, [report, name, value]);
};
