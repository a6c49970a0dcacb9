import { orgRoutes, roleAllows } from '@campus/contract/orgs';
import { newPost, squareRoutes } from '@campus/contract/square';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import ChoiceField from '@/components/ui/ChoiceField';
import DateTimeField from '@/components/ui/DateTimeField';
import Field from '@/components/ui/Field';
import FormError from '@/components/ui/FormError';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { useForm } from '@/hooks/useForm';
import { useGoBack } from '@/hooks/useGoBack';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { newId } from '@/lib/ids';
import type { LocalImage } from '@/lib/local-image';
import { markupToHtml } from '@/lib/post-markup';
import { toast } from '@/store/feedback.store';
import { submitPost } from '@/store/square.store';
import BodyField from './BodyField';
import ImagesField from './ImagesField';

// A local image is no upload yet, and the id is made at the moment of sending.
const typedPost = newPost.omit({ id: true, images: true });

const BLANK = {
  orgId: '',
  title: '',
  /** Holds the composer's marks, under the name by which its errors come back. */
  bodyHtml: '',
  images: [] as LocalImage[],
  isQuestion: false,
  sendNotice: false,
  event: null as { startsAt: number | null; place: string } | null,
};

const toInput = (values: typeof BLANK): unknown => ({
  ...values,
  orgId: values.orgId || null,
  bodyHtml: markupToHtml(values.bodyHtml),
  sendNotice: values.sendNotice && values.orgId !== '',
});

export default function ComposeScreen(): ReactNode {
  const { orgId = '' } = useLocalSearchParams<{ orgId?: string }>();
  const router = useRouter();
  const goBack = useGoBack('/square');
  const moderated = useQuery(squareRoutes.moderation).data?.moderationOn;
  const orgs = usePagedQuery(orgRoutes.mine).items.filter(org => roleAllows(org.myRole, 'publish'));
  const form = useForm(typedPost, { ...BLANK, orgId }, { draft: `post:${orgId}`, toInput });
  const { values, errors, set } = form;
  const { event, images } = values;

  const submit = form.submit(async typed => {
    const body = { ...typed, id: newId(), images: images.map(image => image.uri) };
    const post = await submitPost(body, images, `${values.title}\n\n${values.bodyHtml}`);
    if (!post) return goBack();
    toast(post.status === 'pending' ? 'Sent for review.' : 'Published.');
    router.replace(`/post/${post.id}`);
  });

  return (
    <Screen
      scroll
      header={
        <Header
          title="New post"
          subtitle={form.dirty ? 'Your draft is kept' : undefined}
          parent="/square"
        />
      }
      footer={
        <>
          {/* The field at fault may be scrolled out of sight. */}
          <FormError message={form.formError ?? Object.values(errors)[0]} />
          <Button
            label={moderated ? 'Send for review' : 'Publish'}
            loading={form.submitting}
            onPress={submit}
          />
        </>
      }
    >
      {orgs.length > 0 && (
        <ChoiceField
          label="Post as"
          options={[
            { value: '', label: 'Myself' },
            ...orgs.map(org => ({ value: org.id, label: org.name })),
          ]}
          value={values.orgId}
          onChange={id => set('orgId', id)}
        />
      )}
      <Field label="Title" {...form.field('title')} />
      <BodyField {...form.field('bodyHtml')} />
      <ImagesField images={images} onChange={chosen => set('images', chosen)} />
      <Section>
        {values.orgId !== '' && (
          <SwitchRow
            title="Also send as a notice"
            subtitle="To every follower, once it is published"
            value={values.sendNotice}
            onChange={on => set('sendNotice', on)}
          />
        )}
        <SwitchRow
          title="This is a question"
          subtitle="Answers are listed first"
          value={values.isQuestion}
          onChange={on => set('isQuestion', on)}
        />
        <SwitchRow
          title="This is an event"
          subtitle="With a date and a place"
          value={event !== null}
          onChange={on => set('event', on ? { startsAt: null, place: '' } : null)}
        />
      </Section>
      {event && (
        <>
          <DateTimeField
            label="Starts"
            value={event.startsAt}
            error={errors['event.startsAt']}
            onChange={startsAt => set('event', { ...event, startsAt })}
          />
          <Field
            label="Place"
            value={event.place}
            error={errors['event.place']}
            onChangeText={place => set('event', { ...event, place })}
          />
        </>
      )}
    </Screen>
  );
}
