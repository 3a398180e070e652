// Every person here is invented.

// prettier-ignore
const CUSTOMER_NAMES = [
  'Muhammad Asif', 'Ayesha Siddiqa', 'Bilal Hussain', 'محمد عمران قادری', 'Kashif Nadeem',
  'Sahibzada Muhammad Abdul Rehman Khan Yousafzai Naqshbandi', 'Nasreen Akhtar', 'Usman Ghani',
  'Faisal Butt', 'Shahid Iqbal', 'Rukhsana Kausar', 'Adnan Sheikh', 'Zeeshan Haider',
  'Naveed Anjum', 'فاطمہ بی بی', 'Hamza Rafique', 'Samina Parveen', 'Irfan Masih', 'Junaid Akram',
  'Rizwan Cheema', 'Khalid Pervaiz', 'Shazia Noreen', 'Ali Raza', 'Waseem Gujjar',
  'Tanveer Abbas', 'غلام مصطفیٰ', 'Saima Bashir', 'Noman Qureshi', 'Arslan Malik', 'Yasir Hameed',
  'Farhan Saleem', 'Mehwish Tariq', 'Sajid Mehmood', 'Umar Farooq', 'Zahid Bhatti',
  'عبدالرحمٰن بٹ', 'Hina Aslam', 'Qasim Warraich', 'Shoaib Ansari', 'Mohsin Zaidi', 'Robina Gill',
  'Sher Zaman Khan', 'Ahsan Mughal', 'Danish Rehmani', 'Kiran Shahzadi', 'Nadeem Sarwar',
  'Aamir Shahzad', 'زینب خاتون', 'Taimoor Awan', 'Haroon Rasheed', 'Sadia Munir', 'Babar Dogar',
  'Jawad Chishti', 'Mudassar Nazir', 'Farzana Yasmeen', 'Sohail Rana', 'Imtiaz Khokhar',
  'Awais Latif', 'Bushra Anwar', 'Salman Arain',
];
// prettier-ignore
const GUARANTOR_NAMES = [
  'Haji Abdul Ghafoor', 'Rana Shafqat', 'Mian Arshad', 'Chaudhry Riaz', 'حافظ محمد یونس',
  'Sheikh Amjad', 'Malik Zafar', 'Javed Akhtar', 'Parveen Begum', 'Ijaz Ahmed', 'Shabbir Hussain',
  'Akbar Ali', 'Yousaf Masih', 'Nisar Butt', 'Maqsood Alam', 'Rashid Mirza', 'Sarfraz Sandhu',
  'Tahira Batool', 'Ashfaq Virk', 'Munir Kamboh', 'Azhar Sial', 'Liaqat Joyia', 'Saeed Lodhi',
];
// prettier-ignore
const FATHER_NAMES = [
  'Muhammad Sharif', 'Abdul Majeed', 'Ghulam Rasool', 'Bashir Ahmed', 'Allah Ditta', 'Nazir Hussain',
  'Muhammad Ramzan', 'Abdul Sattar', 'Manzoor Elahi', 'Fazal Karim', 'Inayat Ullah',
];
const AREAS = ['Ichhra', 'Samanabad', 'Township', 'Baghbanpura', 'Shahdara'];
// prettier-ignore
const OCCUPATIONS = [
  'Tailor', 'School teacher', 'Rickshaw driver', 'Shopkeeper', 'Electrician', 'Clerk', 'Factory worker',
];
const RELATIONS = ['Uncle', 'Employer', 'Neighbour', 'Friend', 'Cousin'];

export const CUSTOMER_COUNT = CUSTOMER_NAMES.length;
export const GUARANTOR_COUNT = GUARANTOR_NAMES.length;

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem(items, index) {
  return items[index % items.length];
}

function buildPerson(name, index) {
  const uniqueDigits = 1_204_517 + index * 91_373;
  return {
    name,
    fatherName: getCyclicItem(FATHER_NAMES, index),
    cnic: `35202-${uniqueDigits}-${(index % 9) + 1}`,
    mobile: `0399-${9_999_999 - uniqueDigits}`,
    address: `House ${12 + index * 7}, Street ${(index % 14) + 1}, ${getCyclicItem(AREAS, index)}, Lahore`,
    occupation: getCyclicItem(OCCUPATIONS, index),
    monthlyIncome: 45_000 + (index % 9) * 10_000,
  };
}

export function buildCustomer(index) {
  return { ...buildPerson(CUSTOMER_NAMES[index], index), area: getCyclicItem(AREAS, index) };
}

export function buildGuarantor(index) {
  const person = buildPerson(GUARANTOR_NAMES[index], CUSTOMER_COUNT + index);
  return { ...person, relation: getCyclicItem(RELATIONS, index) };
}
