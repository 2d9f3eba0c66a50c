CREATE TABLE public.account (
    id text NOT NULL,
    "accountId" text NOT NULL,
    "providerId" text NOT NULL,
    "userId" text NOT NULL,
    "accessToken" text,
    "refreshToken" text,
    "idToken" text,
    "accessTokenExpiresAt" timestamp with time zone,
    "refreshTokenExpiresAt" timestamp with time zone,
    scope text,
    password text,
    "createdAt" timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."audioFiles" (
    id text NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE public."contestTerms" (
    "contestId" text NOT NULL,
    version text NOT NULL,
    text text NOT NULL
);
CREATE TABLE public.contests (
    id text NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    rules text NOT NULL,
    prize text NOT NULL,
    "selectionMethod" text NOT NULL,
    "winnerCount" integer NOT NULL,
    "opensAt" text NOT NULL,
    "closesAt" text NOT NULL,
    "awardAt" text NOT NULL,
    "closedAt" text,
    "termsVersion" text NOT NULL,
    demo integer NOT NULL
);
CREATE TABLE public.entries (
    id text NOT NULL,
    "userId" text NOT NULL,
    "uploadId" text NOT NULL,
    "audioId" text,
    title text NOT NULL,
    "durationMs" integer NOT NULL,
    "sizeBytes" integer NOT NULL,
    waveform text NOT NULL,
    "termsVersion" text NOT NULL,
    "createdAt" text NOT NULL,
    "contestId" text NOT NULL,
    state text NOT NULL,
    reason text
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."oauthAccessToken" (
    id text NOT NULL,
    token text NOT NULL,
    "clientId" text NOT NULL,
    "sessionId" text,
    "userId" text,
    "referenceId" text,
    "authorizationCodeId" text,
    resources jsonb,
    "requestedUserInfoClaims" jsonb,
    "refreshId" text,
    "expiresAt" timestamp with time zone NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    revoked timestamp with time zone,
    confirmation jsonb,
    scopes jsonb NOT NULL
);
CREATE TABLE public."oauthClient" (
    id text NOT NULL,
    "clientId" text NOT NULL,
    "clientSecret" text,
    "clientDiscoveryId" text,
    disabled boolean,
    "skipConsent" boolean,
    "enableEndSession" boolean,
    "subjectType" text,
    scopes jsonb,
    "clientCredentialsScopes" jsonb,
    "userId" text,
    "createdAt" timestamp with time zone,
    "updatedAt" timestamp with time zone,
    name text,
    uri text,
    icon text,
    contacts jsonb,
    tos text,
    policy text,
    "softwareId" text,
    "softwareVersion" text,
    "softwareStatement" text,
    "redirectUris" jsonb NOT NULL,
    "postLogoutRedirectUris" jsonb,
    "backchannelLogoutUri" text,
    "backchannelLogoutSessionRequired" boolean,
    "tokenEndpointAuthMethod" text,
    "applicationType" text,
    jwks text,
    "jwksUri" text,
    "grantTypes" jsonb,
    "responseTypes" jsonb,
    "requirePKCE" boolean,
    "dpopBoundAccessTokens" boolean,
    "referenceId" text,
    metadata jsonb
);
CREATE TABLE public."oauthClientAssertion" (
    id text NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."oauthClientResource" (
    id text NOT NULL,
    "clientId" text NOT NULL,
    "resourceId" text NOT NULL,
    metadata jsonb,
    "createdAt" timestamp with time zone
);
CREATE TABLE public."oauthConsent" (
    id text NOT NULL,
    "clientId" text NOT NULL,
    "userId" text,
    "referenceId" text,
    resources jsonb,
    "requestedUserInfoClaims" jsonb,
    scopes jsonb NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public."oauthRefreshToken" (
    id text NOT NULL,
    token text NOT NULL,
    "clientId" text NOT NULL,
    "sessionId" text,
    "userId" text NOT NULL,
    "referenceId" text,
    "authorizationCodeId" text,
    resources jsonb,
    "requestedUserInfoClaims" jsonb,
    "expiresAt" timestamp with time zone NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    revoked timestamp with time zone,
    "rotatedAt" timestamp with time zone,
    "rotationReplayResponse" text,
    "rotationReplayExpiresAt" timestamp with time zone,
    "authTime" timestamp with time zone,
    confirmation jsonb,
    scopes jsonb NOT NULL
);
CREATE TABLE public."oauthResource" (
    id text NOT NULL,
    identifier text NOT NULL,
    name text NOT NULL,
    "accessTokenTtl" integer,
    "refreshTokenTtl" integer,
    "signingAlgorithm" text,
    "signingKeyId" text,
    "allowedScopes" jsonb,
    "customClaims" jsonb,
    "dpopBoundAccessTokensRequired" boolean,
    disabled boolean,
    "createdAt" timestamp with time zone,
    "updatedAt" timestamp with time zone,
    "policyVersion" integer,
    metadata jsonb
);
CREATE TABLE public.operators (
    "userId" text NOT NULL
);
CREATE TABLE public."rateLimits" (
    key text NOT NULL,
    attempts integer NOT NULL,
    "endsAt" text NOT NULL
);
CREATE TABLE public.reports (
    id text NOT NULL,
    "takeId" text NOT NULL,
    reason text NOT NULL,
    details text NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE public.session (
    id text NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    token text NOT NULL,
    "createdAt" timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "ipAddress" text,
    "userAgent" text,
    "userId" text NOT NULL
);
CREATE TABLE public.takes (
    id text NOT NULL,
    "userId" text NOT NULL,
    "uploadId" text NOT NULL,
    "audioId" text,
    title text NOT NULL,
    "durationMs" integer NOT NULL,
    "sizeBytes" integer NOT NULL,
    waveform text NOT NULL,
    "termsVersion" text NOT NULL,
    "createdAt" text NOT NULL,
    credit text NOT NULL,
    "trackId" text
);
CREATE TABLE public."user" (
    id text NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    "emailVerified" boolean NOT NULL,
    image text,
    "createdAt" timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL,
    "updatedAt" timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL
);
CREATE TABLE public.verification (
    id text NOT NULL,
    identifier text NOT NULL,
    value text NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL,
    "createdAt" timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL,
    "updatedAt" timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL
);
INSERT INTO public.account VALUES ('5rHyVDulwJoMtnkdTNv2JuMVCuQ1j92P', 'a2KrCYsex4RvSo9KnT0wGoZHhBvlwpos', 'credential', 'a2KrCYsex4RvSo9KnT0wGoZHhBvlwpos', NULL, NULL, NULL, NULL, NULL, NULL, '633397a2b756e89d49190dba62d66c14:e4981beb1a29ff990898dd3db28bf7f4511a9af7f40d1b133fa509e3f3f6068212d0e0f9f8f3469e3f61094812bf41c2c5af48949a9b109b8476b34cca521ae6', '2027-01-05 11:40:28.515+00', '2027-01-05 11:40:28.515+00');
INSERT INTO public.account VALUES ('XfMF9NELQXbFJTXpaj2laYX63jpaleAG', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', 'credential', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', NULL, NULL, NULL, NULL, NULL, NULL, '8666b19f795555943eda7e9449713d94:146c6f9bbde5ac5d112cbef17b391d425911f996134a2f600ad444d38c3977bc926ba09eb16e3d675665fcb061dbe370bd6dad13e16d95bb499a96345b0ae58b', '2027-01-05 11:40:28.864+00', '2027-01-05 11:40:28.864+00');
INSERT INTO public.account VALUES ('GeNNqaf8w6zRmgtDOL2pnjlcMnzJF5iN', 'muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O', 'credential', 'muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O', NULL, NULL, NULL, NULL, NULL, NULL, 'a37cd049a9ee000a8b23afebea4783bd:827b3cadd84c3bc53b51d98cd51b2b539fcacedff374ee511ab946375c5e43a3c2f241b60f1f27908f14e744fceb6958b8ab6ef1043cf17675a961c200732b14', '2027-01-05 11:40:29.406+00', '2027-01-05 11:40:29.406+00');
INSERT INTO public."audioFiles" VALUES ('8618d6a2-a5ea-4f53-8f18-e2993f9757c3', '2027-01-05T11:40:29.793Z');
INSERT INTO public."audioFiles" VALUES ('f60cee03-4dba-4603-973f-692cf7b25ace', '2027-01-05T11:40:29.833Z');
INSERT INTO public."audioFiles" VALUES ('10c46918-9d43-4db1-81ac-53d42e4fa6bc', '2027-01-05T11:40:29.926Z');
INSERT INTO public."audioFiles" VALUES ('dc2e64ad-7b6f-44f4-9bf3-8fd978d249d8', '2027-01-05T11:40:29.974Z');
INSERT INTO public."contestTerms" VALUES ('d2b1f9e1-fe98-45a0-b30d-415da0d1b49b', '06021cfe2841', 'One entry each.
Prize: The only test pressing of the album.
Winners: 1
Selection: The artist chooses.');
INSERT INTO public."contestTerms" VALUES ('9ef170e7-ffb6-4a9d-926b-f6239c91856f', '06021cfe2841', 'One entry each.
Prize: The only test pressing of the album.
Winners: 1
Selection: The artist chooses.');
INSERT INTO public.contests VALUES ('d2b1f9e1-fe98-45a0-b30d-415da0d1b49b', 'Winter contest', 'Remix any two tracks.', 'One entry each.', 'The only test pressing of the album.', 'The artist chooses.', 1, '2027-01-04T11:40:00.000Z', '2027-01-06T11:40:00.000Z', '2027-01-12T11:40:00.000Z', '2027-01-06T11:40:00.042Z', '06021cfe2841', 0);
INSERT INTO public.contests VALUES ('9ef170e7-ffb6-4a9d-926b-f6239c91856f', 'Long contest', 'Remix any two tracks.', 'One entry each.', 'The only test pressing of the album.', 'The artist chooses.', 1, '2027-01-04T11:40:00.000Z', '2099-01-01T00:00:00.000Z', '2099-02-01T00:00:00.000Z', NULL, '06021cfe2841', 0);
INSERT INTO public.entries VALUES ('b253f388-1f92-4d6d-9de4-68830655a149', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', 'c2750ea3-e41e-4f72-8ba9-5bdbb2632c74', '8618d6a2-a5ea-4f53-8f18-e2993f9757c3', 'Won', 1000, 2182, 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA', '06021cfe2841', '2027-01-05T11:40:29.788Z', 'd2b1f9e1-fe98-45a0-b30d-415da0d1b49b', 'winner', NULL);
INSERT INTO public.entries VALUES ('1f00a4e3-0cd2-45a5-a576-1ee33d6195b8', 'muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O', '78c30f67-25d4-45a4-a552-e0a6b4300145', 'f60cee03-4dba-4603-973f-692cf7b25ace', 'Lost', 2000, 2314, 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA', '06021cfe2841', '2027-01-05T11:40:29.827Z', 'd2b1f9e1-fe98-45a0-b30d-415da0d1b49b', 'rejected', 'It is silent.');
INSERT INTO public.entries VALUES ('b12ad5b9-b4b8-4ce8-b715-b072187eb7ad', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', '876a1890-5644-428e-b628-cc7d4c8e8e00', '10c46918-9d43-4db1-81ac-53d42e4fa6bc', 'Tab	and bell', 3000, 2446, 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA', '06021cfe2841', '2027-01-05T11:40:29.918Z', '9ef170e7-ffb6-4a9d-926b-f6239c91856f', 'submitted', NULL);
INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-05T11:40:28.174Z');
INSERT INTO public.kysely_migration VALUES ('002-contests', '2027-01-05T11:40:28.220Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public."oauthAccessToken" VALUES ('FmwpixanUneF3P5XtIK4y0KdRSpM4AjD', 'Pd7aXik85SdgpZActPlGWSihlrPSHFetyZMREu7lQSM', 'music-remix', 'M71bC736WuB2XSzk70I3eXXFgwAG6tQs', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', NULL, 'zbUfd5wYIT0kLHMjaP2w4fyHwPgGDyMsEgKEm6o77OA', NULL, NULL, 'lHOJjFZrwRQiEvT3vnNETIwLycVma9BV', '2027-01-05 12:40:29+00', '2027-01-05 11:40:29+00', NULL, NULL, '["offline_access"]');
INSERT INTO public."oauthAccessToken" VALUES ('50Vxj2RUAvnqQ5B6YK0uJLqzwCf9DvnO', 'H2qSwE_0Z9I59z502PfgrU3WoTIWdll4tL7-r5kHSGw', 'music-remix', 'k4hm9UKElHXlCm1fKn2JN3DNfHMjJ9HK', 'muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O', NULL, 'OQWy4pyluooSZnSjPPmDjCksND3Ejyx4wSARqrP0Dew', NULL, NULL, 'mFrrLdktUkLBqxuxqCbHfKG1Tyrid4vX', '2027-01-05 12:40:29+00', '2027-01-05 11:40:29+00', NULL, NULL, '["offline_access"]');
INSERT INTO public."oauthClient" VALUES ('music-remix', 'music-remix', NULL, NULL, NULL, true, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '[]', NULL, NULL, NULL, 'none', 'native', NULL, NULL, '["authorization_code", "refresh_token"]', NULL, true, NULL, NULL, NULL);
INSERT INTO public."oauthRefreshToken" VALUES ('lHOJjFZrwRQiEvT3vnNETIwLycVma9BV', '5HvAs43ckj9ItaSa8KUr5ej8tTvMkLliGm60opFKej4', 'music-remix', 'M71bC736WuB2XSzk70I3eXXFgwAG6tQs', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', NULL, 'zbUfd5wYIT0kLHMjaP2w4fyHwPgGDyMsEgKEm6o77OA', NULL, NULL, '2027-07-04 11:40:29+00', '2027-01-05 11:40:29+00', NULL, NULL, NULL, NULL, '2027-01-05 11:40:29.11+00', NULL, '["offline_access"]');
INSERT INTO public."oauthRefreshToken" VALUES ('mFrrLdktUkLBqxuxqCbHfKG1Tyrid4vX', 'pN3u1RVZVgKYsfmmzD1gtUUf5NjIZTyVENtjh_m8xhw', 'music-remix', 'k4hm9UKElHXlCm1fKn2JN3DNfHMjJ9HK', 'muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O', NULL, 'OQWy4pyluooSZnSjPPmDjCksND3Ejyx4wSARqrP0Dew', NULL, NULL, '2027-07-04 11:40:29+00', '2027-01-05 11:40:29+00', NULL, NULL, NULL, NULL, '2027-01-05 11:40:29.706+00', NULL, '["offline_access"]');
INSERT INTO public.operators VALUES ('a2KrCYsex4RvSo9KnT0wGoZHhBvlwpos');
INSERT INTO public."rateLimits" VALUES ('qJ0Gz2octb9pbvGb1VCh-en6XGty99osUDoXgtopPjA', 1, '2027-01-05T12:40:28.525Z');
INSERT INTO public."rateLimits" VALUES ('OJ9BM66xaGmmNfgjCtfTKeMEDh6RE24kWV87UuZC-IE', 1, '2027-01-05T12:40:28.654Z');
INSERT INTO public."rateLimits" VALUES ('ulFP4WiSEuNGql4hia8Ep0g8x7hYNvi316Ma_Yn9WPA', 1, '2027-01-05T12:40:29.005Z');
INSERT INTO public."rateLimits" VALUES ('TPuUgq9Eh9G5zbK6HZuedMv-v_zUWEOLSukutkaMfiE', 2, '2027-01-05T12:40:28.647Z');
INSERT INTO public."rateLimits" VALUES ('OFliVaMdu5ULWUlOFlPh--nUnhcjFAV2RKFBR77j79A', 1, '2027-01-05T12:40:29.177Z');
INSERT INTO public."rateLimits" VALUES ('tNLx-SmK06cjb0rXSEF0keHSgUKqRR2FgZFYDTXLDb8', 6, '2027-01-05T11:55:28.387Z');
INSERT INTO public."rateLimits" VALUES ('wt2S-5Sg02TY1DR6k4qpia3fedNznTvXAcZXkVCllhU', 1, '2027-01-05T12:40:29.573Z');
INSERT INTO public."rateLimits" VALUES ('N4aSpzJDTy9304ROOxeOUeKg-Hud7BKQFn5ruiho0cA', 1, '2027-01-05T12:40:29.831Z');
INSERT INTO public."rateLimits" VALUES ('iU_xqV112bak3AySpFk7qVzQ9CoN_H4xG7PsVE35QCA', 4, '2027-01-05T12:40:29.789Z');
INSERT INTO public."rateLimits" VALUES ('7hOSMufzxFVNdo-eLDmB3uhhwUGRRHfpZ2cMKpWmtqY', 1, '2027-01-05T12:40:30.031Z');
INSERT INTO public.reports VALUES ('5034b19e-6f48-4bac-9400-d20b8dca0c7a', 'zHPIqL3-rNVIfPjWPPNwrg', 'Something else', 'It has no name.', '2027-01-05T11:40:30.034Z');
INSERT INTO public.session VALUES ('miLZjQCWcVUe3w0z1h4oi3SF61ogbycK', '2027-01-05 23:40:28.634+00', 'zouM02b0mT0PkuRQBJElWc1aSc5p067z', '2027-01-05 11:40:28.634+00', '2027-01-05 11:40:28.634+00', '', '', 'a2KrCYsex4RvSo9KnT0wGoZHhBvlwpos');
INSERT INTO public.session VALUES ('M71bC736WuB2XSzk70I3eXXFgwAG6tQs', '2027-01-05 23:40:29.11+00', 'VVrJwigdxtS6YgwyZ3TYatNzfQIoyiYg', '2027-01-05 11:40:29.11+00', '2027-01-05 11:40:29.11+00', '', '', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO');
INSERT INTO public.session VALUES ('k4hm9UKElHXlCm1fKn2JN3DNfHMjJ9HK', '2027-01-05 23:40:29.706+00', 'YFP2qZkceRyYngSpVoEau3VunTFkYmYP', '2027-01-05 11:40:29.706+00', '2027-01-05 11:40:29.706+00', '', '', 'muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O');
INSERT INTO public.takes VALUES ('zHPIqL3-rNVIfPjWPPNwrg', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', '2542afb3-77d6-4471-b37c-bb52659f9562', 'dc2e64ad-7b6f-44f4-9bf3-8fd978d249d8', '​', 4000, 2567, 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA', '5c3ce5ddcd37', '2027-01-05T11:40:29.962Z', 'A remix of music by Test Artist, made with Music Remix.', 'second');
INSERT INTO public.takes VALUES ('efzQRJUXfVd2oDJEX1uXpw', 'ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', '8452257e-ea11-438a-9a6b-ffb6b17489b2', NULL, 'Removed', 5000, 2699, 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA', '5c3ce5ddcd37', '2027-01-05T11:40:30.006Z', 'A remix of music by Test Artist, made with Music Remix.', NULL);
INSERT INTO public."user" VALUES ('a2KrCYsex4RvSo9KnT0wGoZHhBvlwpos', 'judge', 'judge@example.com', true, NULL, '2027-01-05 11:40:28.366+00', '2027-01-05 11:40:28.518+00');
INSERT INTO public."user" VALUES ('muwUHR5b6s8kVAq5LMP7lhjqxg3c3i7O', 'Other', 'other@example.com', true, NULL, '2027-01-05 11:40:29.4+00', '2027-01-05 11:40:29.534+00');
INSERT INTO public."user" VALUES ('ATiG4l4wLLeMEdd7hbTv6cYg7s00SvtO', 'Zoë', 'fan@example.com', true, NULL, '2027-01-05 11:40:28.862+00', '2027-01-05 11:40:28.992+00');
ALTER TABLE ONLY public.account
    ADD CONSTRAINT account_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."audioFiles"
    ADD CONSTRAINT "audioFiles_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."contestTerms"
    ADD CONSTRAINT "contestTerms_key" PRIMARY KEY ("contestId", version);
ALTER TABLE ONLY public.contests
    ADD CONSTRAINT contests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT "entries_audioId_key" UNIQUE ("audioId");
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_once_an_upload UNIQUE ("userId", "uploadId");
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_one_a_user UNIQUE ("contestId", "userId");
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_token_key" UNIQUE (token);
ALTER TABLE ONLY public."oauthClientAssertion"
    ADD CONSTRAINT "oauthClientAssertion_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthClientResource"
    ADD CONSTRAINT "oauthClientResource_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthClient"
    ADD CONSTRAINT "oauthClient_clientId_key" UNIQUE ("clientId");
ALTER TABLE ONLY public."oauthClient"
    ADD CONSTRAINT "oauthClient_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthConsent"
    ADD CONSTRAINT "oauthConsent_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_token_key" UNIQUE (token);
ALTER TABLE ONLY public."oauthResource"
    ADD CONSTRAINT "oauthResource_identifier_key" UNIQUE (identifier);
ALTER TABLE ONLY public."oauthResource"
    ADD CONSTRAINT "oauthResource_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY ("userId");
ALTER TABLE ONLY public."rateLimits"
    ADD CONSTRAINT "rateLimits_pkey" PRIMARY KEY (key);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session
    ADD CONSTRAINT session_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.session
    ADD CONSTRAINT session_token_key UNIQUE (token);
ALTER TABLE ONLY public.takes
    ADD CONSTRAINT "takes_audioId_key" UNIQUE ("audioId");
ALTER TABLE ONLY public.takes
    ADD CONSTRAINT takes_once_an_upload UNIQUE ("userId", "uploadId");
ALTER TABLE ONLY public.takes
    ADD CONSTRAINT takes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."user"
    ADD CONSTRAINT user_email_key UNIQUE (email);
ALTER TABLE ONLY public."user"
    ADD CONSTRAINT user_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.verification
    ADD CONSTRAINT verification_pkey PRIMARY KEY (id);
CREATE INDEX "account_userId_idx" ON public.account USING btree ("userId");
CREATE INDEX entries_by_state ON public.entries USING btree ("contestId", state, "createdAt", id);
CREATE INDEX entries_in_order ON public.entries USING btree ("contestId", "createdAt", id);
CREATE INDEX "oauthAccessToken_authorizationCodeId_idx" ON public."oauthAccessToken" USING btree ("authorizationCodeId");
CREATE INDEX "oauthAccessToken_clientId_idx" ON public."oauthAccessToken" USING btree ("clientId");
CREATE INDEX "oauthAccessToken_refreshId_idx" ON public."oauthAccessToken" USING btree ("refreshId");
CREATE INDEX "oauthAccessToken_sessionId_idx" ON public."oauthAccessToken" USING btree ("sessionId");
CREATE INDEX "oauthAccessToken_userId_idx" ON public."oauthAccessToken" USING btree ("userId");
CREATE INDEX "oauthClientResource_clientId_idx" ON public."oauthClientResource" USING btree ("clientId");
CREATE UNIQUE INDEX "oauthClientResource_clientId_resourceId_uidx" ON public."oauthClientResource" USING btree ("clientId", "resourceId");
CREATE INDEX "oauthClientResource_resourceId_idx" ON public."oauthClientResource" USING btree ("resourceId");
CREATE INDEX "oauthClient_userId_idx" ON public."oauthClient" USING btree ("userId");
CREATE INDEX "oauthConsent_clientId_idx" ON public."oauthConsent" USING btree ("clientId");
CREATE INDEX "oauthConsent_userId_idx" ON public."oauthConsent" USING btree ("userId");
CREATE INDEX "oauthRefreshToken_authorizationCodeId_idx" ON public."oauthRefreshToken" USING btree ("authorizationCodeId");
CREATE INDEX "oauthRefreshToken_clientId_idx" ON public."oauthRefreshToken" USING btree ("clientId");
CREATE INDEX "oauthRefreshToken_sessionId_idx" ON public."oauthRefreshToken" USING btree ("sessionId");
CREATE INDEX "oauthRefreshToken_userId_idx" ON public."oauthRefreshToken" USING btree ("userId");
CREATE INDEX reports_by_take ON public.reports USING btree ("takeId", "createdAt");
CREATE INDEX "session_userId_idx" ON public.session USING btree ("userId");
CREATE INDEX verification_identifier_idx ON public.verification USING btree (identifier);
ALTER TABLE ONLY public.account
    ADD CONSTRAINT "account_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."contestTerms"
    ADD CONSTRAINT "contestTerms_contestId_fkey" FOREIGN KEY ("contestId") REFERENCES public.contests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT "entries_audioId_fkey" FOREIGN KEY ("audioId") REFERENCES public."audioFiles"(id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT "entries_contestId_fkey" FOREIGN KEY ("contestId") REFERENCES public.contests(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT "entries_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_clientId_fkey" FOREIGN KEY ("clientId") REFERENCES public."oauthClient"("clientId") ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_refreshId_fkey" FOREIGN KEY ("refreshId") REFERENCES public."oauthRefreshToken"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.session(id) ON DELETE SET NULL;
ALTER TABLE ONLY public."oauthAccessToken"
    ADD CONSTRAINT "oauthAccessToken_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthClientResource"
    ADD CONSTRAINT "oauthClientResource_clientId_fkey" FOREIGN KEY ("clientId") REFERENCES public."oauthClient"("clientId") ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthClientResource"
    ADD CONSTRAINT "oauthClientResource_resourceId_fkey" FOREIGN KEY ("resourceId") REFERENCES public."oauthResource"(identifier) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthClient"
    ADD CONSTRAINT "oauthClient_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthConsent"
    ADD CONSTRAINT "oauthConsent_clientId_fkey" FOREIGN KEY ("clientId") REFERENCES public."oauthClient"("clientId") ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthConsent"
    ADD CONSTRAINT "oauthConsent_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_clientId_fkey" FOREIGN KEY ("clientId") REFERENCES public."oauthClient"("clientId") ON DELETE CASCADE;
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_sessionId_fkey" FOREIGN KEY ("sessionId") REFERENCES public.session(id) ON DELETE SET NULL;
ALTER TABLE ONLY public."oauthRefreshToken"
    ADD CONSTRAINT "oauthRefreshToken_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT "operators_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT "reports_takeId_fkey" FOREIGN KEY ("takeId") REFERENCES public.takes(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.session
    ADD CONSTRAINT "session_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.takes
    ADD CONSTRAINT "takes_audioId_fkey" FOREIGN KEY ("audioId") REFERENCES public."audioFiles"(id);
ALTER TABLE ONLY public.takes
    ADD CONSTRAINT "takes_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."user"(id) ON DELETE CASCADE;
