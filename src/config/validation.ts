import { z } from 'zod';

// zod compiles its checks with eval where it may, and the browser app's security policy forbids even trying.
z.config({ jitless: true });
