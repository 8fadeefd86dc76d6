import Joi from 'joi';
import {endpoint} from './endpoint';
import {
  done,
  email,
  id,
  instant,
  latitude,
  longitude,
  oneOf,
  shape,
  text,
  timeZone,
} from './fields';
import {refusalKinds} from './refusals';

export const ROLES = ['driver', 'vendor'] as const;
export type Role = (typeof ROLES)[number];

export const VENDOR_STATUSES = ['pending', 'approved', 'suspended'] as const;
export type VendorStatus = (typeof VENDOR_STATUSES)[number];

export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const accountRefusals = refusalKinds({
  email_taken: {
    status: 409,
    message: 'That email already has an account. Sign in instead.',
  },
  wrong_credentials: {
    status: 401,
    message: 'That email and password do not match.',
  },
  wrong_code: {status: 401, message: 'That code is wrong or has expired.'},
  email_unproved: {
    status: 403,
    message: 'Confirm your email with a code before you handle money.',
  },
});

/** For a signed-in caller, to whom a 401 would mean that the sign-in has ended. */
export const wrongProofCode = {...accountRefusals.wrong_code, status: 403};

export interface Vendor {
  id: string;
  business_name: string;
  lat: number | null;
  lon: number | null;
  status: VendorStatus;
}

export interface HomeArea {
  label: string;
  lat: number;
  lon: number;
}

export interface User {
  id: string;
  role: Role;
  email: string;
  email_proved: boolean;
  display_name: string;
  time_zone: string;
  home_area: HomeArea | null;
  vendor: Vendor | null;
  /** True when this server moves no real money. */
  test_money: boolean;
  created_at: string;
}

export interface SignedIn {
  token: string;
  user: User;
  /** A shop's approval state. */
  status?: VendorStatus;
}

export interface SignUp {
  email: string;
  password: string;
  role: Role;
  display_name: string;
  time_zone?: string;
  business_name?: string;
  lat?: number;
  lon?: number;
}

export interface SignIn {
  email: string;
  password?: string;
  code?: string;
  /** With a code: the password to use from now on. */
  new_password?: string;
}

export interface ProfileChange {
  display_name?: string;
  time_zone?: string;
  home_area?: HomeArea | null;
}

const displayName = text(80);
const businessName = text(80);
const newPassword = Joi.string().min(MIN_PASSWORD_LENGTH).max(200);
const emailedCode = text(20);
const homeArea = shape<HomeArea>({
  label: text(120),
  lat: latitude,
  lon: longitude,
});

const user = shape<User>({
  id,
  role: oneOf(ROLES),
  email,
  email_proved: Joi.boolean(),
  display_name: displayName,
  time_zone: timeZone,
  home_area: homeArea.allow(null),
  vendor: shape<Vendor>({
    id,
    business_name: businessName,
    lat: latitude.allow(null),
    lon: longitude.allow(null),
    status: oneOf(VENDOR_STATUSES),
  }).allow(null),
  test_money: Joi.boolean(),
  created_at: instant,
});

const signedIn = shape<SignedIn>({
  token: Joi.string(),
  user,
  status: oneOf(VENDOR_STATUSES).optional(),
});

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/signup',
  access: 'public',
  summary: 'Create a driver account, or a shop account that waits for approval',
  body: shape<SignUp>({
    email,
    password: newPassword,
    role: oneOf(ROLES),
    display_name: displayName,
    time_zone: timeZone.optional(),
    business_name: businessName
      .optional()
      .when('role', {is: 'vendor', then: Joi.required()}),
    lat: latitude.optional(),
    lon: longitude.optional(),
  }).and('lat', 'lon'),
  reply: signedIn,
  refusals: [accountRefusals.email_taken],
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/signin',
  access: 'public',
  summary: 'Sign in with either a password or an emailed code',
  body: shape<SignIn>({
    email,
    password: Joi.string().max(200).optional(),
    code: emailedCode.optional(),
    new_password: newPassword.optional(),
  })
    .xor('password', 'code')
    .with('new_password', 'code'),
  reply: signedIn,
  refusals: [accountRefusals.wrong_credentials, accountRefusals.wrong_code],
});

export const sendSignInCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  access: 'public',
  summary:
    'Email a sign-in code; the reply is the same whether or not the address has an account',
  body: shape<{email: string}>({email}),
  reply: done,
});

export const proveEmail = endpoint({
  method: 'POST',
  path: '/me/email-proof',
  access: 'account',
  summary:
    "Prove the account's address with an emailed code, keeping this sign-in",
  body: shape<{code: string}>({code: emailedCode}),
  reply: user,
  refusals: [wrongProofCode],
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/signout',
  access: 'account',
  summary: 'End this sign-in',
  reply: done,
});

export const readProfile = endpoint({
  method: 'GET',
  path: '/me',
  access: 'account',
  summary: 'The signed-in account',
  reply: user,
});

export const changeProfile = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'account',
  summary: 'Change the name, time zone or home area',
  body: shape<ProfileChange>({
    display_name: displayName.optional(),
    time_zone: timeZone.optional(),
    home_area: homeArea.allow(null).optional(),
  }),
  reply: user,
});
