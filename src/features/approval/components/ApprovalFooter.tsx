import type { Quote } from '@core/api/quotes';
import { formatBps } from '@core/format';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider, TickBox, useKeyboardOpen } from '@/components';
import { space } from '@/theme';

import type { Approval } from '../hooks/approval';
import { needsConsent } from '../slide-state';
import { Obstacle, type Remedies } from './Obstacle';
import { SignatureSheet } from './SignatureSheet';
import { Slide } from './Slide';

interface Props extends Remedies {
  readonly approval: Approval;
  /** The total, kept right above the slide so that the keyboard cannot hide it. */
  readonly total: ReactNode;
}

const consentLabel = (quote: Quote): string =>
  quote.caution ?? `I accept losing about ${formatBps(quote.priceImpactBps)} of this trade to price impact.`;

/** The foot of every form that moves funds: what stands in the way, the total, the slide and its sheet. */
export function ApprovalFooter({ approval, total, ...remedies }: Props): ReactNode {
  const { slide, signing, live } = approval;
  const { step } = signing.state;
  const maxHeight = useWindowDimensions().height * (useKeyboardOpen() ? 0.18 : 0.3);
  const isBusy = step !== 'idle';
  const idleLabel = slide.kind === 'ready' ? 'Slide to approve' : slide.label;
  return (
    <>
      <View style={styles.summary}>
        <Divider />
        {/* With large text or the keyboard up, this scrolls rather than push the slide off the screen. */}
        <ScrollView keyboardShouldPersistTaps="handled" style={[styles.reasons, { maxHeight }]}>
          {!isBusy && <Obstacle approval={approval} {...remedies} />}
          {live.quote && needsConsent(live.quote) && !live.quote.shortfall && (
            <TickBox
              label={consentLabel(live.quote)}
              testID="consent"
              value={approval.hasConsented}
              onChange={approval.setConsented}
            />
          )}
        </ScrollView>
        {total}
      </View>
      <Slide
        subject={slide.kind === 'ready' ? slide.quote.id : null}
        label={isBusy ? (step === 'preparing' ? 'Preparing…' : 'Approved') : idleLabel}
        isBusy={isBusy}
        onApprove={approval.approve}
      />
      <SignatureSheet signing={signing} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xxs, marginTop: -space.xs },
  reasons: { flexGrow: 0 },
});
