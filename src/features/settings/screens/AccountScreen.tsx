import LogIn from 'lucide-react-native/icons/log-in';
import {
  Button,
  CompanionMessage,
  Notice,
  Screen,
  ScrollBody,
  StackHeader,
} from '../../../shared/ui';
import { useAccount, useSignIn, type Account } from '../../auth';
import { SyncStatusCard } from '../../sync';
import { AccountActions } from '../components/AccountActions';
import { AccountCard } from '../components/AccountCard';
import { GuestResetRow } from '../components/GuestResetRow';
import { SignInBenefits } from '../components/SignInBenefits';

function AccountBody({ account }: { account: Account }) {
  switch (account.status) {
    case 'guest':
      return (
        <>
          <CompanionMessage message="ログインしておけば、大事な学習データをなくさずにすむよ。" />
          <SignInBenefits />
          <Notice message="これまでの記録は、そのまま引き継がれます。ログインしなくても学習できます。" />
        </>
      );
    case 'signedOut':
      return (
        <>
          <AccountCard account={account} />
          <Notice message="同じアカウントでログインすると、この端末の記録の同期を再開します。別のアカウントには引き継がれません。" />
          <SignInBenefits />
          <GuestResetRow />
        </>
      );
    case 'signedIn':
      return (
        <>
          <AccountCard account={account} />
          <SyncStatusCard />
          <AccountActions />
        </>
      );
  }
}

export function AccountScreen() {
  const account = useAccount();
  const { signIn, isSigningIn } = useSignIn();
  return (
    <Screen
      header={<StackHeader title="アカウント" />}
      footer={
        account.status !== 'signedIn' && (
          <Button
            label="ログイン"
            icon={LogIn}
            isBusy={isSigningIn}
            onPress={signIn}
          />
        )
      }
    >
      <ScrollBody>
        <AccountBody account={account} />
      </ScrollBody>
    </Screen>
  );
}
