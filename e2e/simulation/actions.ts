import { randomUUID } from 'node:crypto';
import {
  selectCurrentMember,
  selectHasRole,
} from '../../src/redux/selectors/identity';
import { getItemPhotos } from '../../src/redux/selectors/sync';
import { selectRows } from '../../src/redux/selectors/tables';
import { captureDraftPhoto, submitDraft } from '../../src/redux/thunks/drafts';
import { enqueueOperation } from '../../src/redux/thunks/queue';
import { getUnsentPhotoPath } from '../../src/services/files/member-paths';
import type { Operation, OperationInput } from '../../src/types/queue';
import { DAY_MS, HOUR_MS, toIsoString } from '../../src/utils/dates';
import type { Random } from './random';
import type { SimulatedPhone } from './simulated-phone';

/** What the phones reported to their users as saved. */
export interface Ledger {
  operations: { memberId: string; operation: Operation }[];
  photoDigests: Map<string, string>;
}

interface Context {
  phone: SimulatedPhone;
  random: Random;
  ledger: Ledger;
}

function recordLastItem({ phone, ledger }: Context) {
  const item = phone.state.queue.items.at(-1)!;
  ledger.operations.push({
    memberId: phone.member.id,
    operation: item.operation,
  });
  return item;
}

async function enqueue(context: Context, input: OperationInput) {
  await context.phone.runtime.store.dispatch(
    enqueueOperation(input, { subject: input.entity }),
  );
  recordLastItem(context);
}

function pickAssignee({ phone, random }: Context, siteId: string) {
  return random.pick(
    selectRows(phone.state, 'members').filter(member =>
      member.siteIds.includes(siteId),
    ),
  );
}

function listOpenTasks({ phone }: Context) {
  return selectRows(phone.state, 'tasks').filter(
    task => !task.deleted && task.status !== 'approved',
  );
}

async function createTask(context: Context) {
  const site = context.random.pick(selectRows(context.phone.state, 'sites'));
  const assignee = site && pickAssignee(context, site.id);
  if (assignee) {
    const payload = {
      siteId: site.id,
      title: 'Lobby',
      instructions: '',
      assigneeId: assignee.id,
      dueAt: toIsoString(Date.now() + HOUR_MS),
      photosRequired: context.random.pick([1, 2])!,
    };
    await enqueue(context, {
      entity: 'task',
      op: 'create',
      entityId: randomUUID(),
      payload,
    });
  }
}

async function changeTask(context: Context) {
  const task = context.random.pick(listOpenTasks(context));
  if (task) {
    const target = { entity: 'task', entityId: task.id } as const;
    const inputs: OperationInput[] = [
      { ...target, op: 'update', payload: { title: randomUUID() } },
      {
        ...target,
        op: 'update',
        payload: { assigneeId: pickAssignee(context, task.siteId)?.id },
      },
      { ...target, op: 'delete' },
    ];
    await enqueue(context, context.random.pick(inputs)!);
  }
}

async function moveMember(context: Context) {
  const { phone, random } = context;
  const site = random.pick(selectRows(phone.state, 'sites'));
  const member = random.pick(
    selectRows(phone.state, 'members').filter(
      ({ role }) => role === 'staff' || role === 'supervisor',
    ),
  );
  if (site && member) {
    const payload = random.isChosen(0.3)
      ? { removedMemberIds: [member.id] }
      : { addedMemberIds: [member.id] };
    await enqueue(context, {
      entity: 'site',
      op: 'update',
      entityId: site.id,
      payload,
    });
  }
}

function postAnnouncement(context: Context) {
  const payload = { title: 'Notice', body: 'The lift is out of order.' };
  return enqueue(context, {
    entity: 'announcement',
    op: 'create',
    entityId: randomUUID(),
    payload,
  });
}

async function reviewSubmission(context: Context) {
  const { phone, random } = context;
  const submission = random.pick(
    selectRows(phone.state, 'submissions').filter(
      row =>
        row.status === 'pending' &&
        row.isComplete &&
        row.memberId !== phone.member.id,
    ),
  );
  if (submission) {
    const payload = random.isChosen(0.8)
      ? ({ status: 'approved' } as const)
      : ({ status: 'rejected', rejectReason: 'Dusty' } as const);
    await enqueue(context, {
      entity: 'submission',
      op: 'update',
      entityId: submission.id,
      payload,
    });
  }
}

async function submitTask(context: Context) {
  const { phone, random, ledger } = context;
  const { dispatch } = phone.runtime.store;
  // A queued assignment may yet be refused or lose a conflict.
  const task = random.pick(
    listOpenTasks(context).filter(
      row => row.assigneeId === phone.member.id && !row.isQueued,
    ),
  );
  if (!task) {
    return;
  }
  while (
    (phone.state.queue.draftsByTaskId[task.id]?.photos.length ?? 0) <
    task.photosRequired
  ) {
    await dispatch(captureDraftPhoto(task));
  }
  await dispatch(submitDraft(task, '', null));
  for (const { id } of getItemPhotos(recordLastItem(context))) {
    ledger.photoDigests.set(
      id,
      await phone.services.files.documents.hashFile(
        getUnsentPhotoPath(phone.member.id, id),
      ),
    );
  }
}

async function checkInOrOut(context: Context) {
  const { phone, random } = context;
  const openCheckIn = selectRows(phone.state, 'checkIns').find(
    row => row.memberId === phone.member.id && !row.outAt,
  );
  const siteId = random.pick(selectCurrentMember(phone.state).siteIds);
  const now = toIsoString(Date.now());
  if (openCheckIn && random.isChosen(0.8)) {
    await enqueue(context, {
      entity: 'checkIn',
      op: 'update',
      entityId: openCheckIn.id,
      payload: { outAt: now, fix: null },
    });
  } else if (siteId) {
    await enqueue(context, {
      entity: 'checkIn',
      op: 'create',
      entityId: randomUUID(),
      payload: { siteId, inAt: now, fix: null },
    });
  }
}

/** Performs one action that the phone's role allows, if there is anything to do it to. */
export async function performUserAction(context: Context) {
  const { state } = context.phone;
  const actions = [submitTask, submitTask, submitTask, checkInOrOut];
  if (selectHasRole(state, 'supervisor')) {
    actions.push(
      reviewSubmission,
      reviewSubmission,
      reviewSubmission,
      reviewSubmission,
    );
  }
  if (selectHasRole(state, 'manager')) {
    actions.push(
      ...Array(6).fill(createTask),
      changeTask,
      changeTask,
      moveMember,
      postAnnouncement,
    );
  }
  await context.random.pick(actions)!(context);
}

export async function injectDeviceFault(context: Context) {
  const { phone, random } = context;
  const faults = [
    async () => phone.device.setAirplaneMode(random.isChosen(0.5)),
    async () =>
      (phone.clockOffsetMs = random.pick([
        0,
        0,
        -2 * DAY_MS,
        HOUR_MS,
        2 * DAY_MS,
      ])!),
    () => phone.killAndRestart(),
    () => phone.signOutAndIn(),
    async function killDuringWrite() {
      phone.device.disk.isFull = true;
      await performUserAction(context).catch(() => {});
      await phone.killAndRestart();
    },
  ];
  await random.pick(faults)!();
}
