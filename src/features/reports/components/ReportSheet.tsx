import type { NewReport, Report, ReportReason, ReportTargetType } from '@core/api/reports';
import { cleanText, TEXT_LIMITS, textProblem } from '@core/text';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button, Chips, Field, Notice, Sheet, Text, type Choice } from '@/components';
import { api } from '@/integrations/api';
import { messageOf } from '@/integrations/api-failure';
import { useOnline } from '@/integrations/connection';

export interface ReportTarget {
  readonly type: ReportTargetType;
  readonly id: string;
}

const NOUNS: Record<ReportTargetType, string> = { post: 'post', message: 'message', user: 'account' };

const REASONS: readonly Choice<ReportReason>[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'scam', label: 'Scam' },
  { value: 'harassment', label: 'Harassment' },
  { value: 'illegal', label: 'Illegal' },
  { value: 'other', label: 'Other' },
];

interface Answers {
  readonly targetId: string | null;
  readonly reason: ReportReason | null;
  readonly note: string;
}
const BLANK: Answers = { targetId: null, reason: null, note: '' };

interface Props {
  /** Null keeps the sheet closed. */
  readonly target: ReportTarget | null;
  readonly onClose: () => void;
}

export function ReportSheet({ target, onClose }: Props): ReactNode {
  // Kept here and not in the form, so that a sheet swiped away by accident opens again as it was.
  const [kept, setKept] = useState(BLANK);
  return (
    <Sheet
      open={target !== null}
      onClose={onClose}
      title={`Report this ${NOUNS[target?.type ?? 'post']}`}
      testID="report-sheet"
    >
      {target && (
        <ReportForm
          key={target.id}
          target={target}
          initial={kept.targetId === target.id ? kept : BLANK}
          onChange={setKept}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}

interface FormProps {
  readonly target: ReportTarget;
  readonly initial: Answers;
  readonly onChange: (answers: Answers) => void;
  readonly onDone: () => void;
}

function ReportForm({ target, initial, onChange, onDone }: FormProps): ReactNode {
  const isOnline = useOnline();
  const [answers, setAnswers] = useState(initial);
  const filing = useMutation({
    mutationFn: (report: NewReport) => api.post<Report>('/reports', report),
    onSuccess: () => onChange(BLANK),
  });
  const { reason, note } = answers;
  const noteProblem = textProblem(cleanText(note), TEXT_LIMITS.reportNote);

  function answer(change: Partial<Answers>): void {
    const next = { ...answers, ...change, targetId: target.id };
    setAnswers(next);
    onChange(next);
  }

  if (filing.isSuccess) {
    return (
      <>
        <Notice tone="success" message="Reviewed within 24 hours" testID="report-sent" />
        <Text color="secondary">Thank you. The person you reported is not told who reported them.</Text>
        <Button label="Done" onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Text variant="detail" color="secondary">
        What is wrong with it? Moderators will see a copy of this{' '}
        {target.type === 'user' ? 'profile' : NOUNS[target.type]}.
      </Text>
      <Chips
        label="Reason"
        options={REASONS}
        value={reason}
        onChange={(chosen) => answer({ reason: chosen })}
      />
      <Field
        label="Note (optional)"
        multiline
        testID="report-note"
        value={note}
        error={noteProblem}
        onChangeText={(text) => answer({ note: text })}
      />
      {filing.error && <Notice tone="error" message={messageOf(filing.error)} />}
      {!isOnline && <Notice message="You are offline. Reconnect to send this report." />}
      <Button
        label="Send report"
        testID="report-send"
        busy={filing.isPending}
        disabled={!reason || noteProblem !== null || !isOnline}
        onPress={() =>
          reason && filing.mutate({ targetType: target.type, targetId: target.id, reason, note })
        }
      />
    </>
  );
}
