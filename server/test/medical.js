import { upload } from './media.js';
import { importAs } from './tables.js';

export const COVER_HEADER = 'employeeNo,cardNumber,planName,memberName,relation,limit,used';

export const COVER = [
  COVER_HEADER,
  'ana,0042,Gold,Ana Reyes,Self,1000,100',
  'ana,0042,Gold,Léo Reyes,Child,500,',
  'benefits,0043,Gold,Bea Fitz,Self,1000,',
];

/** Turns Medical on, and covers Ana, her son Léo, and Bea of benefits. */
export async function openMedical({ admin, benefits }) {
  await admin.put('/admin/flags/medical', { enabled: true });
  await importAs(benefits, 'cover', COVER);
}

export async function claim(person, details) {
  const { mediaKey } = await upload(person, 'photo');
  return person.post('/medical/claims', {
    memberName: person.name,
    amount: 10000,
    serviceDate: '2027-03-10',
    receiptKeys: [mediaKey],
    ...details,
  });
}

export function decide(person, { id }, status, comment) {
  return person.put(`/benefits/claims/${id}/decision`, { status, comment });
}
