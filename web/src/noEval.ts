import { z } from 'zod';

// zod compiles schemas with `new Function`, which the content security policy forbids.
z.config({ jitless: true });
