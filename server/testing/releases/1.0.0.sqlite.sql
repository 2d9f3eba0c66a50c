BEGIN TRANSACTION;
CREATE TABLE "account" ("id" text not null primary key, "accountId" text not null, "providerId" text not null, "userId" text not null references "user" ("id") on delete cascade, "accessToken" text, "refreshToken" text, "idToken" text, "accessTokenExpiresAt" date, "refreshTokenExpiresAt" date, "scope" text, "password" text, "createdAt" date not null, "updatedAt" date not null);
INSERT INTO "account" VALUES('zKXjHCHJvOeEKr5SNOh18cAKPFFLzlEJ','sU2esRFq0JNrQYgbBNqxWdov4qHG2UXI','credential','sU2esRFq0JNrQYgbBNqxWdov4qHG2UXI',NULL,NULL,NULL,NULL,NULL,NULL,'01e9526fa02b5cfd5e573ac908c6e840:ee3a003bc504d1e7202716144727562f88715b122d6c0113051c8cc6eb1509ddce63030aa7eb6168f5e3b3bf92f47e209d1969e4236abd1b5f0f1abd35ce8c84','2027-01-05T11:40:25.855Z','2027-01-05T11:40:25.855Z');
INSERT INTO "account" VALUES('N8KSpRqZeTUn3acrMLcbzmrrYHoc1Znk','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb','credential','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb',NULL,NULL,NULL,NULL,NULL,NULL,'fc21bb231102094f25825b6719a4c41f:95f24fa05d28942baabb475cd89ef5bf3398463a44685a1546631353d72374b476e5b06123a18aa472e4799a0d0e56760b0ac67e765429f968446e7a3e59a881','2027-01-05T11:40:26.374Z','2027-01-05T11:40:26.374Z');
INSERT INTO "account" VALUES('DA7BmxoORqHBxHk43Dbk8PgdJOSr5QkN','jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi','credential','jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi',NULL,NULL,NULL,NULL,NULL,NULL,'edfc4c397b94b9bad91c0b9e42159105:b6bb9a5faea0384ac300bce897ca25bce056db3b40e33b7c8699af56ede28c08235238ec7f4ae5d176f8f261393c876fdc13c715f400f6713a9bb09694185876','2027-01-05T11:40:26.961Z','2027-01-05T11:40:26.961Z');
CREATE TABLE "audioFiles" ("id" text primary key, "createdAt" text not null);
INSERT INTO "audioFiles" VALUES('eecc070f-e411-431a-85a8-49a6ff9e7a8a','2027-01-05T11:40:27.326Z');
INSERT INTO "audioFiles" VALUES('0bb68655-5d8b-4b24-b21a-8d37d884c32c','2027-01-05T11:40:27.442Z');
INSERT INTO "audioFiles" VALUES('2ae2c727-1a37-4aef-a020-748fd54149b8','2027-01-05T11:40:27.512Z');
INSERT INTO "audioFiles" VALUES('508bc857-1ef4-45e2-8868-ca78cb4eeb35','2027-01-05T11:40:27.538Z');
CREATE TABLE "contestTerms" ("contestId" text not null references "contests" ("id") on delete cascade, "version" text not null, "text" text not null, constraint "contestTerms_key" primary key ("contestId", "version"));
INSERT INTO "contestTerms" VALUES('233fd980-8a5a-4a50-b46d-a7d14e8d84df','06021cfe2841','One entry each.

Prize: The only test pressing of the album.

Winners: 1

Selection: The artist chooses.');
INSERT INTO "contestTerms" VALUES('92e1bccf-cde4-4a18-a4a5-ed7deb1f4245','06021cfe2841','One entry each.

Prize: The only test pressing of the album.

Winners: 1

Selection: The artist chooses.');
CREATE TABLE "contests" ("id" text primary key, "title" text not null, "summary" text not null, "rules" text not null, "prize" text not null, "selectionMethod" text not null, "winnerCount" integer not null, "opensAt" text not null, "closesAt" text not null, "awardAt" text not null, "closedAt" text, "termsVersion" text not null, "demo" integer not null);
INSERT INTO "contests" VALUES('233fd980-8a5a-4a50-b46d-a7d14e8d84df','Winter contest','Remix any two tracks.','One entry each.','The only test pressing of the album.','The artist chooses.',1,'2027-01-04T11:40:00.000Z','2027-01-06T11:40:00.000Z','2027-01-12T11:40:00.000Z','2027-01-06T11:40:00.027Z','06021cfe2841',0);
INSERT INTO "contests" VALUES('92e1bccf-cde4-4a18-a4a5-ed7deb1f4245','Long contest','Remix any two tracks.','One entry each.','The only test pressing of the album.','The artist chooses.',1,'2027-01-04T11:40:00.000Z','2099-01-01T00:00:00.000Z','2099-02-01T00:00:00.000Z',NULL,'06021cfe2841',0);
CREATE TABLE "entries" ("id" text primary key, "userId" text not null references "user" ("id") on delete cascade, "uploadId" text not null, "audioId" text unique references "audioFiles" ("id"), "title" text not null, "durationMs" integer not null, "sizeBytes" integer not null, "waveform" text not null, "termsVersion" text not null, "createdAt" text not null, "contestId" text not null references "contests" ("id") on delete cascade, "state" text not null, "reason" text, constraint "entries_once_an_upload" unique ("userId", "uploadId"), constraint "entries_one_a_user" unique ("contestId", "userId"));
INSERT INTO "entries" VALUES('5d75abb1-a1f3-4524-bf9c-e0083ff00b0b','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb','61f22f8b-7e25-4d4a-835f-dd1ac9846d20','eecc070f-e411-431a-85a8-49a6ff9e7a8a','Won',1000,2182,'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA','06021cfe2841','2027-01-05T11:40:27.321Z','233fd980-8a5a-4a50-b46d-a7d14e8d84df','winner',NULL);
INSERT INTO "entries" VALUES('8dcc8541-3116-4efd-baf1-5a88a215e2a0','jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi','c83abd4b-b041-4c75-8f7f-bfb15708aa61','0bb68655-5d8b-4b24-b21a-8d37d884c32c','Lost',2000,2314,'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA','06021cfe2841','2027-01-05T11:40:27.438Z','233fd980-8a5a-4a50-b46d-a7d14e8d84df','rejected','It is silent.');
INSERT INTO "entries" VALUES('3ad4eb38-90e8-4550-afc9-61e6135f11f3','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb','e2055837-011b-4a2b-9a3a-2eb662cba8a7','2ae2c727-1a37-4aef-a020-748fd54149b8','Tab	and bell',3000,2446,'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA','06021cfe2841','2027-01-05T11:40:27.510Z','92e1bccf-cde4-4a18-a4a5-ed7deb1f4245','submitted',NULL);
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO "kysely_migration" VALUES('001-accounts','2027-01-05T11:40:25.478Z');
INSERT INTO "kysely_migration" VALUES('002-contests','2027-01-05T11:40:25.487Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO "kysely_migration_lock" VALUES('migration_lock',0);
CREATE TABLE "oauthAccessToken" ("id" text not null primary key, "token" text not null unique, "clientId" text not null references "oauthClient" ("clientId") on delete cascade, "sessionId" text references "session" ("id") on delete set null, "userId" text references "user" ("id") on delete cascade, "referenceId" text, "authorizationCodeId" text, "resources" text, "requestedUserInfoClaims" text, "refreshId" text references "oauthRefreshToken" ("id") on delete cascade, "expiresAt" date not null, "createdAt" date not null, "revoked" date, "confirmation" text, "scopes" text not null);
INSERT INTO "oauthAccessToken" VALUES('3WBpQ0S7LI8nbfpI8PtSl3xU5g4429hk','UzCGOGe_87HtbDdnSguB6dnp92OjCKuHB9y59R9DjOc','music-remix','SLobAkh4D6VoMxH0ZSCdX1QCOvVNPVOo','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb',NULL,'RUyRhB9q8iCW0QrYsg2twKI3UQ84mBH3O-mvUidAieI',NULL,NULL,'9l6M5qhctcNDJeMPPD3sgwq9DLogf0vj','2027-01-05T12:40:26.000Z','2027-01-05T11:40:26.000Z',NULL,NULL,'["offline_access"]');
INSERT INTO "oauthAccessToken" VALUES('TxxDsFgWpVQuT0QR2eILnpI3HmNY2Gil','S6kXrsd06zpWXbdmsgHGqHXey5tZovDGtVjoetzOi6c','music-remix','bOgikSRnQgFtS1Yqu6zmM2oFZAIwcij7','jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi',NULL,'AfKxzY_Fp5_5CsjHDBLruVPk_UpwSRTKl6_6e-lUbdo',NULL,NULL,'WSHBpTuN95haJU4Ow3dWlwf3jv0Ov0by','2027-01-05T12:40:27.000Z','2027-01-05T11:40:27.000Z',NULL,NULL,'["offline_access"]');
CREATE TABLE "oauthClient" ("id" text not null primary key, "clientId" text not null unique, "clientSecret" text, "clientDiscoveryId" text, "disabled" integer, "skipConsent" integer, "enableEndSession" integer, "subjectType" text, "scopes" text, "clientCredentialsScopes" text, "userId" text references "user" ("id") on delete cascade, "createdAt" date, "updatedAt" date, "name" text, "uri" text, "icon" text, "contacts" text, "tos" text, "policy" text, "softwareId" text, "softwareVersion" text, "softwareStatement" text, "redirectUris" text not null, "postLogoutRedirectUris" text, "backchannelLogoutUri" text, "backchannelLogoutSessionRequired" integer, "tokenEndpointAuthMethod" text, "applicationType" text, "jwks" text, "jwksUri" text, "grantTypes" text, "responseTypes" text, "requirePKCE" integer, "dpopBoundAccessTokens" integer, "referenceId" text, "metadata" text);
INSERT INTO "oauthClient" VALUES('music-remix','music-remix',NULL,NULL,NULL,1,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,NULL,'[]',NULL,NULL,NULL,'none','native',NULL,NULL,'["authorization_code","refresh_token"]',NULL,1,NULL,NULL,NULL);
CREATE TABLE "oauthClientAssertion" ("id" text not null primary key, "expiresAt" date not null);
CREATE TABLE "oauthClientResource" ("id" text not null primary key, "clientId" text not null references "oauthClient" ("clientId") on delete cascade, "resourceId" text not null references "oauthResource" ("identifier") on delete cascade, "metadata" text, "createdAt" date);
CREATE TABLE "oauthConsent" ("id" text not null primary key, "clientId" text not null references "oauthClient" ("clientId") on delete cascade, "userId" text references "user" ("id") on delete cascade, "referenceId" text, "resources" text, "requestedUserInfoClaims" text, "scopes" text not null, "createdAt" date not null, "updatedAt" date not null);
CREATE TABLE "oauthRefreshToken" ("id" text not null primary key, "token" text not null unique, "clientId" text not null references "oauthClient" ("clientId") on delete cascade, "sessionId" text references "session" ("id") on delete set null, "userId" text not null references "user" ("id") on delete cascade, "referenceId" text, "authorizationCodeId" text, "resources" text, "requestedUserInfoClaims" text, "expiresAt" date not null, "createdAt" date not null, "revoked" date, "rotatedAt" date, "rotationReplayResponse" text, "rotationReplayExpiresAt" date, "authTime" date, "confirmation" text, "scopes" text not null);
INSERT INTO "oauthRefreshToken" VALUES('9l6M5qhctcNDJeMPPD3sgwq9DLogf0vj','bgWlw5Wh4zToFZtE8o_NoLOTSbZ9puhGBKk4Ga4tRXQ','music-remix','SLobAkh4D6VoMxH0ZSCdX1QCOvVNPVOo','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb',NULL,'RUyRhB9q8iCW0QrYsg2twKI3UQ84mBH3O-mvUidAieI',NULL,NULL,'2027-07-04T11:40:26.000Z','2027-01-05T11:40:26.000Z',NULL,NULL,NULL,NULL,'2027-01-05T11:40:26.649Z',NULL,'["offline_access"]');
INSERT INTO "oauthRefreshToken" VALUES('WSHBpTuN95haJU4Ow3dWlwf3jv0Ov0by','xKEDr9m09VvBUDNQDx00OftZDTfDXAHJ72c6mlWr0uU','music-remix','bOgikSRnQgFtS1Yqu6zmM2oFZAIwcij7','jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi',NULL,'AfKxzY_Fp5_5CsjHDBLruVPk_UpwSRTKl6_6e-lUbdo',NULL,NULL,'2027-07-04T11:40:27.000Z','2027-01-05T11:40:27.000Z',NULL,NULL,NULL,NULL,'2027-01-05T11:40:27.230Z',NULL,'["offline_access"]');
CREATE TABLE "oauthResource" ("id" text not null primary key, "identifier" text not null unique, "name" text not null, "accessTokenTtl" integer, "refreshTokenTtl" integer, "signingAlgorithm" text, "signingKeyId" text, "allowedScopes" text, "customClaims" text, "dpopBoundAccessTokensRequired" integer, "disabled" integer, "createdAt" date, "updatedAt" date, "policyVersion" integer, "metadata" text);
CREATE TABLE "operators" ("userId" text primary key references "user" ("id") on delete cascade);
INSERT INTO "operators" VALUES('sU2esRFq0JNrQYgbBNqxWdov4qHG2UXI');
CREATE TABLE "rateLimits" ("key" text primary key, "attempts" integer not null, "endsAt" text not null);
INSERT INTO "rateLimits" VALUES('tNLx-SmK06cjb0rXSEF0keHSgUKqRR2FgZFYDTXLDb8',6,'2027-01-05T11:55:25.694Z');
INSERT INTO "rateLimits" VALUES('qJ0Gz2octb9pbvGb1VCh-en6XGty99osUDoXgtopPjA',1,'2027-01-05T12:40:25.891Z');
INSERT INTO "rateLimits" VALUES('TPuUgq9Eh9G5zbK6HZuedMv-v_zUWEOLSukutkaMfiE',2,'2027-01-05T12:40:26.134Z');
INSERT INTO "rateLimits" VALUES('OJ9BM66xaGmmNfgjCtfTKeMEDh6RE24kWV87UuZC-IE',1,'2027-01-05T12:40:26.134Z');
INSERT INTO "rateLimits" VALUES('ulFP4WiSEuNGql4hia8Ep0g8x7hYNvi316Ma_Yn9WPA',1,'2027-01-05T12:40:26.544Z');
INSERT INTO "rateLimits" VALUES('OFliVaMdu5ULWUlOFlPh--nUnhcjFAV2RKFBR77j79A',1,'2027-01-05T12:40:26.718Z');
INSERT INTO "rateLimits" VALUES('wt2S-5Sg02TY1DR6k4qpia3fedNznTvXAcZXkVCllhU',1,'2027-01-05T12:40:27.098Z');
INSERT INTO "rateLimits" VALUES('HyioUmSZ0RzwEurygiqbgiapVZnWcdXpf9-UTjkpiFQ',4,'2027-01-05T12:40:27.322Z');
INSERT INTO "rateLimits" VALUES('Jxf93Y1UQJG6pPfrv34ua2tmVCHJOlbt7KEaj3JvURg',1,'2027-01-05T12:40:27.439Z');
INSERT INTO "rateLimits" VALUES('7hOSMufzxFVNdo-eLDmB3uhhwUGRRHfpZ2cMKpWmtqY',1,'2027-01-05T12:40:27.589Z');
CREATE TABLE "reports" ("id" text primary key, "takeId" text not null references "takes" ("id") on delete cascade, "reason" text not null, "details" text not null, "createdAt" text not null);
INSERT INTO "reports" VALUES('100df511-6879-40de-b2df-76c6f60dcbd9','P1Hzg3ofMnGoHN8cUCB4_Q','Something else','It has no name.','2027-01-05T11:40:27.590Z');
CREATE TABLE "session" ("id" text not null primary key, "expiresAt" date not null, "token" text not null unique, "createdAt" date not null, "updatedAt" date not null, "ipAddress" text, "userAgent" text, "userId" text not null references "user" ("id") on delete cascade);
INSERT INTO "session" VALUES('xcGWQnqyLFdt6ueUQKmZGtvD936RfEg6','2027-01-05T23:40:26.080Z','gCF0UrzUHiYPBC0Xz4o0EXtDGC2pOkgc','2027-01-05T11:40:26.080Z','2027-01-05T11:40:26.080Z','','','sU2esRFq0JNrQYgbBNqxWdov4qHG2UXI');
INSERT INTO "session" VALUES('SLobAkh4D6VoMxH0ZSCdX1QCOvVNPVOo','2027-01-05T23:40:26.649Z','OndObj3mprrD53I7Vc26g6hKsdcBRM2Q','2027-01-05T11:40:26.649Z','2027-01-05T11:40:26.649Z','','','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb');
INSERT INTO "session" VALUES('bOgikSRnQgFtS1Yqu6zmM2oFZAIwcij7','2027-01-05T23:40:27.230Z','mWrTILQ5Jr7IFuERCLwcYOw2Cl32ZccB','2027-01-05T11:40:27.230Z','2027-01-05T11:40:27.230Z','','','jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi');
CREATE TABLE "takes" ("id" text primary key, "userId" text not null references "user" ("id") on delete cascade, "uploadId" text not null, "audioId" text unique references "audioFiles" ("id"), "title" text not null, "durationMs" integer not null, "sizeBytes" integer not null, "waveform" text not null, "termsVersion" text not null, "createdAt" text not null, "credit" text not null, "trackId" text, constraint "takes_once_an_upload" unique ("userId", "uploadId"));
INSERT INTO "takes" VALUES('P1Hzg3ofMnGoHN8cUCB4_Q','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb','c3c76607-d846-4003-bd86-2f5255d40068','508bc857-1ef4-45e2-8868-ca78cb4eeb35','​',4000,2567,'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA','5c3ce5ddcd37','2027-01-05T11:40:27.535Z','A remix of music by Test Artist, made with Music Remix.','second');
INSERT INTO "takes" VALUES('xdFuGVPXo6L-3NH2OLDVLw','uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb','1b0d9e84-31a0-4d74-96f1-50b49aed320b',NULL,'Removed',5000,2699,'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA','5c3ce5ddcd37','2027-01-05T11:40:27.558Z','A remix of music by Test Artist, made with Music Remix.',NULL);
CREATE TABLE "user" ("id" text not null primary key, "name" text not null, "email" text not null unique, "emailVerified" integer not null, "image" text, "createdAt" date not null, "updatedAt" date not null);
INSERT INTO "user" VALUES('sU2esRFq0JNrQYgbBNqxWdov4qHG2UXI','judge','judge@example.com',1,NULL,'2027-01-05T11:40:25.649Z','2027-01-05T11:40:25.863Z');
INSERT INTO "user" VALUES('uAJdBRBobawzZd5V9mQtU8Nyhhj9QNdb','Zoë','fan@example.com',1,NULL,'2027-01-05T11:40:26.366Z','2027-01-05T11:40:26.518Z');
INSERT INTO "user" VALUES('jzByVTCQ8DJ56zZKFDIy2nWuoFykAWqi','Other','other@example.com',1,NULL,'2027-01-05T11:40:26.959Z','2027-01-05T11:40:27.083Z');
CREATE TABLE "verification" ("id" text not null primary key, "identifier" text not null, "value" text not null, "expiresAt" date not null, "createdAt" date not null, "updatedAt" date not null);
CREATE INDEX "session_userId_idx" on "session" ("userId");
CREATE INDEX "account_userId_idx" on "account" ("userId");
CREATE INDEX "verification_identifier_idx" on "verification" ("identifier");
CREATE INDEX "oauthClient_userId_idx" on "oauthClient" ("userId");
CREATE INDEX "oauthClientResource_clientId_idx" on "oauthClientResource" ("clientId");
CREATE INDEX "oauthClientResource_resourceId_idx" on "oauthClientResource" ("resourceId");
CREATE INDEX "oauthRefreshToken_clientId_idx" on "oauthRefreshToken" ("clientId");
CREATE INDEX "oauthRefreshToken_sessionId_idx" on "oauthRefreshToken" ("sessionId");
CREATE INDEX "oauthRefreshToken_userId_idx" on "oauthRefreshToken" ("userId");
CREATE INDEX "oauthRefreshToken_authorizationCodeId_idx" on "oauthRefreshToken" ("authorizationCodeId");
CREATE INDEX "oauthAccessToken_clientId_idx" on "oauthAccessToken" ("clientId");
CREATE INDEX "oauthAccessToken_sessionId_idx" on "oauthAccessToken" ("sessionId");
CREATE INDEX "oauthAccessToken_userId_idx" on "oauthAccessToken" ("userId");
CREATE INDEX "oauthAccessToken_authorizationCodeId_idx" on "oauthAccessToken" ("authorizationCodeId");
CREATE INDEX "oauthAccessToken_refreshId_idx" on "oauthAccessToken" ("refreshId");
CREATE INDEX "oauthConsent_clientId_idx" on "oauthConsent" ("clientId");
CREATE INDEX "oauthConsent_userId_idx" on "oauthConsent" ("userId");
CREATE UNIQUE INDEX "oauthClientResource_clientId_resourceId_uidx" on "oauthClientResource" ("clientId", "resourceId");
CREATE INDEX "entries_in_order" on "entries" ("contestId", "createdAt", "id");
CREATE INDEX "entries_by_state" on "entries" ("contestId", "state", "createdAt", "id");
CREATE INDEX "reports_by_take" on "reports" ("takeId", "createdAt");
COMMIT;
