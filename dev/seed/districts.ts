import type { Point } from '../../domain/geo';

type Named = Record<'th' | 'en', string>;
type Row = [th: string, en: string, lat: number, lng: number, postcode: number, road: string, roadEn: string];

export interface District extends Point {
  name: Named;
  road: Named;
  province: Named;
  postcode: number;
}

const inProvince = (province: Named, rows: Row[]): District[] =>
  rows.map(([th, en, lat, lng, postcode, road, roadEn]) => ({
    name: { th, en },
    road: { th: road, en: roadEn },
    province,
    postcode,
    lat,
    lng,
  }));

/** Real districts, each with a rough centre and one of its roads. */
export const DISTRICTS = [
  ...inProvince({ th: 'กรุงเทพมหานคร', en: 'Bangkok' }, [
    ['ปทุมวัน', 'Pathum Wan', 13.742, 100.532, 10330, 'พระราม 1', 'Rama 1'],
    ['วัฒนา', 'Watthana', 13.735, 100.583, 10110, 'เอกมัย', 'Ekkamai'],
    ['คลองเตย', 'Khlong Toei', 13.716, 100.566, 10110, 'สุขุมวิท', 'Sukhumvit'],
    ['บางรัก', 'Bang Rak', 13.727, 100.524, 10500, 'สีลม', 'Silom'],
    ['สาทร', 'Sathon', 13.71, 100.53, 10120, 'จันทน์', 'Chan'],
    ['ราชเทวี', 'Ratchathewi', 13.757, 100.54, 10400, 'เพชรบุรี', 'Phetchaburi'],
    ['พญาไท', 'Phaya Thai', 13.782, 100.543, 10400, 'ประดิพัทธ์', 'Pradiphat'],
    ['ดินแดง', 'Din Daeng', 13.774, 100.562, 10400, 'ประชาสงเคราะห์', 'Pracha Songkhro'],
    ['ห้วยขวาง', 'Huai Khwang', 13.77, 100.583, 10310, 'รัชดาภิเษก', 'Ratchadaphisek'],
    ['จตุจักร', 'Chatuchak', 13.826, 100.564, 10900, 'พหลโยธิน', 'Phahonyothin'],
    ['วังทองหลาง', 'Wang Thonglang', 13.783, 100.609, 10310, 'ลาดพร้าว', 'Lat Phrao'],
    ['บางกะปิ', 'Bang Kapi', 13.766, 100.645, 10240, 'รามคำแหง', 'Ramkhamhaeng'],
    ['สวนหลวง', 'Suan Luang', 13.722, 100.628, 10250, 'อ่อนนุช', 'On Nut'],
    ['บางนา', 'Bang Na', 13.668, 100.62, 10260, 'บางนา-ตราด', 'Bang Na-Trat'],
    ['หลักสี่', 'Lak Si', 13.885, 100.572, 10210, 'แจ้งวัฒนะ', 'Chaeng Watthana'],
    ['บางเขน', 'Bang Khen', 13.868, 100.62, 10220, 'รามอินทรา', 'Ram Inthra'],
    ['บางซื่อ', 'Bang Sue', 13.818, 100.529, 10800, 'ประชาชื่น', 'Pracha Chuen'],
    ['พระนคร', 'Phra Nakhon', 13.76, 100.5, 10200, 'สามเสน', 'Samsen'],
    ['บางกอกน้อย', 'Bangkok Noi', 13.763, 100.47, 10700, 'จรัญสนิทวงศ์', 'Charan Sanit Wong'],
    ['คลองสาน', 'Khlong San', 13.722, 100.502, 10600, 'เจริญนคร', 'Charoen Nakhon'],
    ['ภาษีเจริญ', 'Phasi Charoen', 13.718, 100.44, 10160, 'เพชรเกษม', 'Phet Kasem'],
  ]),
  ...inProvince({ th: 'เชียงใหม่', en: 'Chiang Mai' }, [
    ['เมืองเชียงใหม่', 'Mueang Chiang Mai', 18.796, 98.975, 50200, 'นิมมานเหมินท์', 'Nimmanhaemin'],
    ['หางดง', 'Hang Dong', 18.7, 98.925, 50230, 'เชียงใหม่-ฮอด', 'Chiang Mai-Hot'],
    ['แม่ริม', 'Mae Rim', 18.9, 98.947, 50180, 'โชตนา', 'Chotana'],
    ['สารภี', 'Saraphi', 18.715, 99.035, 50140, 'เชียงใหม่-ลำพูน', 'Chiang Mai-Lamphun'],
    ['สันทราย', 'San Sai', 18.85, 99.03, 50210, 'เชียงใหม่-พร้าว', 'Chiang Mai-Phrao'],
  ]),
  ...inProvince({ th: 'ภูเก็ต', en: 'Phuket' }, [
    ['เมืองภูเก็ต', 'Mueang Phuket', 7.888, 98.38, 83000, 'เยาวราช', 'Yaowarat'],
    ['กะทู้', 'Kathu', 7.908, 98.325, 83120, 'พระบารมี', 'Phra Barami'],
    ['ถลาง', 'Thalang', 8.025, 98.338, 83110, 'เทพกระษัตรี', 'Thep Krasattri'],
  ]),
];
