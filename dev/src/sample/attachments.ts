import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const hydrants = `Hydrant,Corner,Fault,Back in service
1042,Madison and Morgan,Broken stem,Thursday
1187,Fulton and Carpenter,Main repair,Friday
2215,Van Buren and Clinton,Struck by a vehicle,Next week
`;

export const attachments = {
  async sitePlan() {
    const drawing = await readFile(new URL('sitePlan.svg', import.meta.url));
    const jpeg = await sharp(drawing).jpeg().toBuffer();
    return new File([new Uint8Array(jpeg)], 'Lake St pre-plan.jpg', {
      type: 'image/jpeg',
    });
  },
  hydrantList: async () =>
    new File([hydrants], 'Hydrants out of service.csv', { type: 'text/csv' }),
};
