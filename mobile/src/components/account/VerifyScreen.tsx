import { accountRoutes } from '@campus/contract/accounts';
import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import ChoiceField from '@/components/ui/ChoiceField';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import QueryView from '@/components/ui/QueryView';
import { useForm } from '@/hooks/useForm';
import { useNextField } from '@/hooks/useNextField';
import { useQuery } from '@/hooks/useQuery';
import { call } from '@/services/api';
import { signOut, useSession } from '@/store/session.store';
import AuthCard from './AuthCard';
import VerifyCodeStep from './VerifyCodeStep';

type Step = { name: 'details'; lockedBecause?: string } | { name: 'code'; sentTo: string };

export default function VerifyScreen(): ReactNode {
  const suspended = useSession(state => state.account?.status === 'suspended');
  const schools = useQuery(accountRoutes.schools, undefined, { enabled: !suspended });
  const onlySchool = schools.data?.schools.length === 1 ? schools.data.schools[0] : undefined;
  const form = useForm(accountRoutes.startVerify.body, {
    school: onlySchool?.id ?? '',
    memberNo: '',
    realName: '',
  });
  const [step, setStep] = useState<Step>({ name: 'details' });
  const [toName, nameRef] = useNextField();
  const sendCode = form.submit(async body => {
    setStep({ name: 'details' });
    const { maskedEmail } = await call(accountRoutes.startVerify, { body });
    setStep({ name: 'code', sentTo: maskedEmail });
  });
  const signOutButton = <Button small variant="plain" label="Sign out" onPress={signOut} />;

  if (suspended) {
    return (
      <AuthCard title="This account is suspended" intro="Contact your college office.">
        {signOutButton}
      </AuthCard>
    );
  }
  if (step.name === 'code') {
    return (
      <VerifyCodeStep
        sentTo={step.sentTo}
        onRestart={lockedBecause => setStep({ name: 'details', lockedBecause })}
      />
    );
  }
  return (
    <AuthCard
      title="Verify who you are"
      intro="We'll find you on your school's roster and e-mail a code to your school address."
    >
      <QueryView query={schools}>
        {data => (
          <>
            <ChoiceField
              list
              label="School"
              options={data.schools.map(({ id, name }) => ({ value: id, label: name }))}
              value={form.values.school}
              onChange={school => form.set('school', school)}
              error={form.errors.school && 'Choose your school.'}
              hint={data.schools.length === 0 ? 'No school has been set up here yet.' : undefined}
            />
            <Field
              label="Student or staff number"
              autoCapitalize="none"
              autoCorrect={false}
              {...form.field('memberNo')}
              {...toName}
            />
            <Field
              label="Real name"
              autoComplete="name"
              autoCapitalize="words"
              autoCorrect={false}
              {...form.field('realName')}
              ref={nameRef}
              enterKeyHint="send"
              onSubmitEditing={sendCode}
            />
            <FormError message={form.formError ?? step.lockedBecause} />
            <Button label="Send code" loading={form.submitting} onPress={sendCode} />
            {/* A phone may close the app while its owner is reading the e-mail. */}
            <Button
              small
              variant="plain"
              label="I already have a code"
              onPress={() => setStep({ name: 'code', sentTo: 'your school address' })}
            />
          </>
        )}
      </QueryView>
      {signOutButton}
    </AuthCard>
  );
}
