import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { openDatabase, type OpenResult } from '../../db/open-database';
import { createRecordStore } from '../../db/record-store';
import { RecordStoreContext } from '../../hooks/use-record-store';
import { useServices } from '../../services/services';
import { FailureScreen } from './failure-screen';

/** Renders `children` once the database is open, and the way to recover when it cannot open. */
export function RecordStoreProvider({ children }: { children: ReactNode }) {
  const { databaseFile } = useServices();
  const [result, setResult] = useState<OpenResult | null>(null);
  const store = useMemo(
    () => (result?.status === 'open' ? createRecordStore(result.database) : null),
    [result],
  );

  useEffect(() => {
    void openDatabase(databaseFile).then(setResult);
  }, [databaseFile]);

  if (!result) return null;
  if (result.status === 'open')
    return <RecordStoreContext value={store}>{children}</RecordStoreContext>;

  const reopenDatabase = () => {
    setResult(null);
    void openDatabase(databaseFile, { archivesFirst: result.status === 'corrupt' }).then(setResult);
  };
  return <FailureScreen failure={result.status} onRecover={reopenDatabase} />;
}
