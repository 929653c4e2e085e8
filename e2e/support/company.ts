import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MAIN_SITE_PIN } from '../../dev/stand-ins/controlled-location';
import { publicApi } from './api';
import { createEmail, TestMember, type Schemas } from './member';

const TIME_ZONE = 'America/New_York';
const HOUR_MS = 3_600_000;
const PHOTO_PATH = 'dev/demo-photos/washroom.jpg';

export type TestSite = Schemas['NewSite'] & { id: string };
export type TestTask = Schemas['NewTask'] & { id: string };

interface MemberFields {
  name: string;
  role: Schemas['MemberRow']['role'];
  siteIds: string[];
}

async function createMember(companyId: string, fields: MemberFields) {
  const email = createEmail(fields.name);
  const { data } = await publicApi.post('/dev/members', {
    companyId,
    email,
    ...fields,
  });
  return new TestMember(email, data);
}

async function createSite(
  owner: TestMember,
  overrides: Partial<Schemas['NewSite']>,
): Promise<TestSite> {
  const site = {
    name: 'Harbor Point Offices',
    addressText: '40 Wharf Road',
    ...MAIN_SITE_PIN,
    radiusM: 100,
    timeZone: TIME_ZONE,
    ...overrides,
  };
  return { id: await owner.pushOperation('site', 'create', site), ...site };
}

async function uploadPhoto(
  member: TestMember,
  submissionId: string,
  photo: Schemas['DeclaredPhoto'],
) {
  // Decoders ignore trailing bytes, which give each photo its own checksum.
  const bytes = Buffer.concat([readFileSync(PHOTO_PATH), randomBytes(8)]);
  const form = new FormData();
  form.append('id', photo.id);
  form.append('submissionId', submissionId);
  form.append('takenAt', photo.takenAt);
  form.append('sha256', createHash('sha256').update(bytes).digest('hex'));
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  await member.api.post('/photos', form);
}

/** A company on trial with one site, and one member of each role there. */
export async function createCompany({
  seatLimit,
}: { seatLimit?: number } = {}) {
  const { data: id } = await publicApi.post<string>('/dev/companies', {
    name: 'Brightway Cleaning',
    timeZone: TIME_ZONE,
    seatLimit,
  });
  const owner = await createMember(id, {
    name: 'Jordan Wells',
    role: 'owner',
    siteIds: [],
  });
  const site = await createSite(owner, {});

  function addMember(
    name: string,
    role: MemberFields['role'] = 'staff',
    siteIds = [site.id],
  ) {
    return createMember(id, { name, role, siteIds });
  }

  const manager = await addMember('Priya Shah', 'manager');
  const supervisor = await addMember('Dana Kowalski', 'supervisor');
  const staff = await addMember('Ana Ruiz');

  /** By default it is assigned to `staff`, due in an hour, and needs 1 photo. */
  async function addTask(
    overrides: Partial<Schemas['NewTask']> = {},
  ): Promise<TestTask> {
    const task = {
      siteId: site.id,
      title: 'Level 2 washrooms',
      instructions: 'Disinfect sinks and taps, then mop toward the door.',
      assigneeId: staff.id,
      dueAt: new Date(Date.now() + HOUR_MS).toISOString(),
      photosRequired: 1,
      ...overrides,
    };
    return { id: await owner.pushOperation('task', 'create', task), ...task };
  }

  /** Submits `task` on site with its photos, and returns the submission id. */
  async function addSubmission(
    task: TestTask,
    overrides: Partial<Schemas['NewSubmission']> = {},
    member = staff,
  ): Promise<string> {
    const capturedAt = overrides.capturedAt ?? new Date().toISOString();
    const photos = Array.from({ length: task.photosRequired }, () => ({
      id: randomUUID(),
      takenAt: capturedAt,
      width: 1200,
      height: 1600,
    }));
    const submissionId = await member.pushOperation('submission', 'create', {
      taskId: task.id,
      note: '',
      capturedAt,
      fix: { ...MAIN_SITE_PIN, accuracyM: 10, isMocked: false },
      photos,
      ...overrides,
    });
    for (const photo of photos) {
      await uploadPhoto(member, submissionId, photo);
    }
    return submissionId;
  }

  return {
    id,
    site,
    owner,
    manager,
    supervisor,
    staff,
    addMember,
    addSite: (overrides: Partial<Schemas['NewSite']>) =>
      createSite(owner, overrides),
    addTask,
    addSubmission,
    reviewSubmission: (submissionId: string, decision: Schemas['Decision']) =>
      supervisor.pushOperation('submission', 'update', decision, submissionId),
  };
}

export type TestCompany = Awaited<ReturnType<typeof createCompany>>;
