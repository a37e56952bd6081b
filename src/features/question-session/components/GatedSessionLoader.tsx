import type { ComponentType } from 'react';
import { ProGate } from '../../billing';
import { SessionLoader, type SessionDetail } from '../../study-records';

interface GatedSessionLoaderProps {
  sessionId: string;
  content: ComponentType<{ detail: SessionDetail }>;
}

/** Loads a session, and requires Pro for every mode but practice. */
export function GatedSessionLoader({
  sessionId,
  content: Content,
}: GatedSessionLoaderProps) {
  return (
    <SessionLoader key={sessionId} sessionId={sessionId}>
      {detail =>
        detail.session.mode === 'practice' ? (
          <Content detail={detail} />
        ) : (
          <ProGate feature={detail.session.mode}>
            {/* Reads again, so a session that a lapse interrupted resumes at its current question. */}
            <SessionLoader sessionId={sessionId}>
              {currentDetail => <Content detail={currentDetail} />}
            </SessionLoader>
          </ProGate>
        )
      }
    </SessionLoader>
  );
}
