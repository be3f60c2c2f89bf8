import { formatTokens } from '@core/format';
import { toDecimal } from '@core/money';
import { isNetworkId, NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, DetailRow, Field, Page, pasteText, Spinner } from '@/components';
import {
  AmountInput,
  AmountPanel,
  ApprovalFooter,
  decimalFieldText,
  keepDraft,
  keptDraft,
  NetworkChoice,
  NetworkCostRow,
  QuoteClock,
  QuoteFigure,
  Shares,
  SponsorNotice,
  TokenPill,
  useApproval,
  useStartingNetwork,
} from '@/features/approval';
import { useToken } from '@/features/tokens';
import { useFiat } from '@/features/wallet';
import { hasCode, messageOf } from '@/integrations/api-failure';

import { UsdcTotal, WholeDestination } from '../components/withdrawal-rows';
import { useWithdrawForm, type WithdrawDraft, type WithdrawForm } from '../hooks/withdraw-form';

function promptOf({ destination, destinationError, amountError }: WithdrawForm): string {
  if (!destination) return destinationError ? 'Check the address' : 'Enter an address';
  return amountError ? 'Check the amount' : 'Enter an amount';
}

function WithdrawPage({ initial }: { readonly initial: WithdrawDraft }): ReactNode {
  const form = useWithdrawForm(initial);
  const { networkId, destinationText, amountText, isMax } = form.draft;
  const network = NETWORKS[networkId];
  const usdc = useToken(usdcIdOf(networkId)).data;
  const fiat = useFiat();
  const approval = useApproval({
    kind: 'withdraw',
    networkId,
    fromTokenId: usdcIdOf(networkId),
    order: form.order,
    prompt: promptOf(form),
    onCreated: (tradeId) => keepDraft(tradeId, form.draft),
  });
  const { live } = approval;
  const { quote } = live;
  // Only the server knows every token contract, router and program.
  const refusal = hasCode(live.error, 'bad_destination') ? messageOf(live.error) : null;

  return (
    <Page
      title="Withdraw"
      back="/wallet"
      isLocked={approval.signing.state.step !== 'idle'}
      actions={
        <>
          <QuoteClock live={live} />
          <NetworkChoice value={networkId} onChange={form.setNetwork} />
        </>
      }
      footer={
        <ApprovalFooter approval={approval} onMax={() => form.fill(100)} total={<UsdcTotal live={live} />} />
      }
    >
      <Field
        label={`Address on ${network.name}`}
        testID="destination"
        placeholder={network.chainFamily === 'evm' ? '0x…' : 'A Solana address'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        value={destinationText}
        error={form.destinationError ?? refusal}
        hint={form.destination ? null : `The wallet or exchange must accept USDC on ${network.name}.`}
        trailing={
          destinationText === '' && (
            <Chip label="Paste" onPress={() => void pasteText(form.typeDestination)} />
          )
        }
        onChangeText={form.typeDestination}
      />
      {form.destination && !refusal && <WholeDestination networkId={networkId} address={form.destination} />}
      <AmountPanel
        label="You send"
        token={usdc}
        worth={fiat.value(quote?.amountIn ?? toDecimal(form.amount ?? 0n, network.usdc.decimals))}
        shortcuts={<Shares disabled={!form.canFill} onPick={form.fill} />}
        error={form.amountError}
        isActive={form.isEditing}
      >
        <AmountInput
          label="Amount of USDC to send"
          value={isMax && quote ? decimalFieldText(quote.amountIn) : amountText}
          isInvalid={form.amountError !== null}
          onChangeText={form.typeAmount}
          onFocusChange={form.setEditing}
        />
        <TokenPill token={usdc} placeholder="USDC" />
      </AmountPanel>
      <View>
        <QuoteFigure
          label="They receive"
          testID="quote-expected"
          live={live}
          read={({ expectedOut }) => ({ value: formatTokens(expectedOut, 'USDC', { exact: true }) })}
        />
        <DetailRow label="App fee" value="None" />
        <NetworkCostRow live={live} />
        {networkId === 'bnb' && <DetailRow label={`USDC on ${network.name}`} value="Binance-pegged" />}
      </View>
      {quote && <SponsorNotice quote={quote} />}
    </Page>
  );
}

export function WithdrawScreen(): ReactNode {
  const { network = '', after } = useLocalSearchParams<{ network?: string; after?: string }>();
  const startingNetwork = useStartingNetwork();
  const networkId = isNetworkId(network) ? network : startingNetwork;
  if (!networkId) {
    return (
      <Page title="Withdraw" back="/wallet">
        <Spinner fill />
      </Page>
    );
  }
  const blank = { networkId, destinationText: '', amountText: '', isMax: false };
  return <WithdrawPage key={`${network} ${after}`} initial={keptDraft<WithdrawDraft>(after) ?? blank} />;
}
