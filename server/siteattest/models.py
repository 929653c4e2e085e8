"""Importing this module registers every table with `Base.metadata`."""

# ruff: noqa: F401
import siteattest.announcements.models
import siteattest.attendance.models
import siteattest.auth.models
import siteattest.companies.models
import siteattest.invites.models
import siteattest.mail.models
import siteattest.members.models
import siteattest.photos.models
import siteattest.proof_links.models
import siteattest.schedules.models
import siteattest.sites.models
import siteattest.submissions.models
import siteattest.subscriptions.models
import siteattest.sync.models
import siteattest.tasks.models
