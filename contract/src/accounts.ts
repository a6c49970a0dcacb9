// Signing in, verifying against the roster, and one's own account.
import * as z from 'zod';
import { email, id, openEnum, text } from './fields';
import { done, route } from './http';
import { person } from './people';
import { uploadUrl } from './uploads';

export const ACCOUNT_STATUSES = ['pending', 'verified', 'suspended'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const newPassword = z
  .string('Enter a password.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');
const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'A password has at most 200 characters.');
const code = z
  .string('Enter the 6-digit code.')
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

/** Stored and compared in capitals, so `t0042` finds `T0042`. Leading zeros count. */
export const memberNo = text('The student or staff number', 40).normalize('NFKC').toUpperCase();
export const realName = text('The name', 100);

export const notificationSettings = z.object({
  chatAlerts: z.boolean(),
  noticeAlerts: z.boolean(),
  reminderEmails: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

const school = z.object({ id: z.string(), name: z.string() });

export const profile = person.omit({ id: true }).extend({
  school,
  memberNo: z.string(),
  isAdmin: z.boolean(),
  tags: z.array(z.string()),
  notifications: notificationSettings,
});
export type Profile = z.infer<typeof profile>;

export const account = z.object({
  id: z.string(),
  email: z.string(),
  status: openEnum(ACCOUNT_STATUSES, 'pending'),
  /** Null until the account is verified. */
  profile: profile.nullable(),
});
export type Account = z.infer<typeof account>;

const signedIn = z.object({ token: z.string(), user: account });
const me = z.object({ user: account });

export const accountRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in.',
    access: 'public',
    body: z.object({ email, password: newPassword }),
    reply: signedIn,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in.',
    access: 'public',
    body: z.object({ email, password }),
    reply: signedIn,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and close its sockets.',
    access: 'account',
    reply: done,
  }),
  startReset: route({
    method: 'POST',
    path: '/auth/reset/start',
    summary: 'E-mail a password reset code. The reply is the same for an unknown address.',
    access: 'public',
    body: z.object({ email }),
    reply: done,
  }),
  confirmReset: route({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with the code, end every other session and sign in.',
    access: 'public',
    body: z.object({ email, code, password: newPassword }),
    reply: signedIn,
  }),
  changePassword: route({
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password. Every session ends, and the reply holds a new token.',
    access: 'account',
    body: z.object({ currentPassword: password, password: newPassword }),
    reply: signedIn,
  }),
  schools: route({
    method: 'GET',
    path: '/schools',
    summary: 'The schools on this server, for the Verify form.',
    access: 'account',
    reply: z.object({ schools: z.array(school) }),
  }),
  startVerify: route({
    method: 'POST',
    path: '/verify/start',
    summary: 'Match a roster entry and e-mail a code to its school address.',
    access: 'account',
    body: z.object({ school: id, memberNo, realName }),
    reply: z.object({ maskedEmail: z.string(), expiresAt: z.number() }),
  }),
  confirmVerify: route({
    method: 'POST',
    path: '/verify/confirm',
    summary: 'Confirm the code. The fifth wrong code answers 423, and Verify must start again.',
    access: 'account',
    body: z.object({ code }),
    reply: me,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account.',
    access: 'account',
    reply: me,
  }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the avatar or the notification settings.',
    body: notificationSettings.extend({ avatarUrl: uploadUrl.nullable() }).partial(),
    reply: me,
  }),
};
