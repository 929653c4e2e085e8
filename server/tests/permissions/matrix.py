"""Who may read or change what. `Y` may; `.` is refused, or gets none of the data.

Every target is at one site and belongs to the `staff` member. The other callers:

    colleague      Staff at the same site
    other_manager  a Manager of the same company, at another site
    other_owner    the Owner of another company
    deactivated    a deactivated Manager of the site, whose session remains
    anonymous      no token
"""

CALLER_NAMES = [
    "owner",
    "manager",
    "supervisor",
    "staff",
    "colleague",
    "other_manager",
    "other_owner",
    "deactivated",
    "anonymous",
]


def parse_matrix(table):
    """Return, for each row's name, the names of the callers who may."""
    matrix = {}
    for line in table.splitlines():
        if line and not line.startswith((" ", "#")):
            name, *cells = line.split()
            callers = zip(CALLER_NAMES, cells, strict=True)
            matrix[name] = {caller for caller, cell in callers if cell == "Y"}
    return matrix


ROUTE_MATRIX = parse_matrix("""
                              own  man  sup  stf  col  o_m  o_o  dea  ano
# Sync and photos
push_items                     Y    Y    Y    Y    Y    Y    .    .    .
pull_changes                   Y    Y    Y    Y    Y    Y    .    .    .
upload_photo                   .    .    .    Y    .    .    .    .    .
download_photo                 Y    Y    Y    Y    .    .    .    .    .
# Work and reports
list_tasks                     Y    Y    Y    Y    .    .    .    .    .
list_shifts                    Y    Y    Y    Y    .    .    .    .    .
list_check_ins                 Y    Y    Y    Y    .    .    .    .    .
list_evidence                  Y    Y    Y    Y    .    .    .    .    .
list_task_attempts             Y    Y    Y    Y    .    .    .    .    .
get_report_summary             Y    Y    .    .    .    .    .    .    .
export_report                  Y    Y    .    .    .    .    .    .    .
list_proof_links               Y    Y    .    .    .    .    .    .    .
create_proof_link              Y    Y    .    .    .    .    .    .    .
revoke_proof_link              Y    Y    .    .    .    .    .    .    .
# Announcements go to the whole company
list_older_announcements       Y    Y    Y    Y    Y    Y    .    .    .
list_read_counts               Y    Y    .    .    .    Y    .    .    .
get_read_receipts              Y    Y    .    .    .    Y    .    .    .
# The caller's own account. An Owner first transfers or deletes the company
get_account                    Y    Y    Y    Y    Y    Y    Y    .    .
change_name                    Y    Y    Y    Y    Y    Y    .    .    .
change_language                Y    Y    Y    Y    Y    Y    .    .    .
change_password                Y    Y    Y    Y    Y    Y    .    .    .
send_verification_code         Y    Y    Y    Y    Y    Y    .    .    .
verify_email                   Y    Y    Y    Y    Y    Y    .    .    .
delete_account                 .    Y    Y    Y    Y    Y    .    .    .
# People
get_people                     Y    Y    .    .    .    .    .    .    .
update_member                  Y    Y    .    .    .    .    .    .    .
deactivate_member              Y    Y    .    .    .    .    .    .    .
reactivate_member              Y    Y    .    .    .    .    .    .    .
get_work_summary               Y    Y    .    .    .    .    .    .    .
reassign_work                  Y    Y    .    .    .    .    .    .    .
create_invites                 Y    Y    .    .    .    .    .    .    .
reissue_invite                 Y    Y    .    .    .    .    .    .    .
revoke_invite                  Y    Y    .    .    .    .    .    .    .
# The company and its subscription. Every company is offered the same plans
transfer_company               Y    .    .    .    .    .    .    .    .
delete_company                 Y    .    .    .    .    .    .    .    .
get_subscription               Y    .    .    .    .    .    .    .    .
submit_order                   Y    .    .    .    .    .    .    .    .
cancel_order                   Y    .    .    .    .    .    .    .    .
list_plans                     Y    .    .    .    .    .    Y    .    .
# Public: the request itself holds the password, code or token
sign_up                        Y    Y    Y    Y    Y    Y    Y    Y    Y
sign_in_with_password          Y    Y    Y    Y    Y    Y    Y    Y    Y
send_magic_link                Y    Y    Y    Y    Y    Y    Y    Y    Y
sign_in_with_code              Y    Y    Y    Y    Y    Y    Y    Y    Y
refresh_access_token           Y    Y    Y    Y    Y    Y    Y    Y    Y
sign_out                       Y    Y    Y    Y    Y    Y    Y    Y    Y
delete_former_member_account   Y    Y    Y    Y    Y    Y    Y    Y    Y
preview_invite                 Y    Y    Y    Y    Y    Y    Y    Y    Y
render_handover_page           Y    Y    Y    Y    Y    Y    Y    Y    Y
get_proof_page                 Y    Y    Y    Y    Y    Y    Y    Y    Y
download_proof_photo           Y    Y    Y    Y    Y    Y    Y    Y    Y
get_health                     Y    Y    Y    Y    Y    Y    Y    Y    Y
""")

OPERATION_MATRIX = parse_matrix("""
                              own  man  sup  stf  col  o_m  o_o  dea  ano
site.create                    Y    Y    .    .    .    Y    .    .    .
site.update                    Y    Y    .    .    .    .    .    .    .
task.create                    Y    Y    .    .    .    .    .    .    .
task.update                    Y    Y    .    .    .    .    .    .    .
task.delete                    Y    Y    .    .    .    .    .    .    .
taskSeries.create              Y    Y    .    .    .    .    .    .    .
taskSeries.update              Y    Y    .    .    .    .    .    .    .
taskSeries.delete              Y    Y    .    .    .    .    .    .    .
shiftSeries.create             Y    Y    .    .    .    .    .    .    .
shiftSeries.update             Y    Y    .    .    .    .    .    .    .
shiftSeries.delete             Y    Y    .    .    .    .    .    .    .
shift.create                   Y    Y    .    .    .    .    .    .    .
shift.update                   Y    Y    .    .    .    .    .    .    .
shift.delete                   Y    Y    .    .    .    .    .    .    .
shiftCover.update              Y    Y    .    .    .    .    .    .    .
submission.create              .    .    .    Y    .    .    .    .    .
submission.delete              .    .    .    Y    .    .    .    .    .
submission.update              Y    Y    Y    .    .    .    .    .    .
checkIn.create                 Y    Y    Y    Y    Y    .    .    .    .
checkIn.update                 .    .    .    Y    .    .    .    .    .
checkOutEstimate.update        .    .    .    Y    .    .    .    .    .
checkInCorrection.update       Y    Y    .    .    .    .    .    .    .
manualEntry.create             Y    Y    .    .    .    .    .    .    .
announcement.create            Y    Y    .    .    .    Y    .    .    .
announcement.update            Y    Y    Y    Y    Y    Y    .    .    .
""")

TABLE_MATRIX = parse_matrix("""
                              own  man  sup  stf  col  o_m  o_o  dea  ano
companies                      Y    Y    Y    Y    Y    Y    .    .    .
members                        Y    Y    Y    Y    Y    Y    .    .    .
announcements                  Y    Y    Y    Y    Y    Y    .    .    .
announcementReads              .    .    .    Y    .    .    .    .    .
sites                          Y    Y    Y    Y    Y    .    .    .    .
tasks                          Y    Y    Y    Y    .    .    .    .    .
submissions                    Y    Y    Y    Y    .    .    .    .    .
taskSeries                     Y    Y    Y    Y    .    .    .    .    .
shiftSeries                    Y    Y    Y    Y    .    .    .    .    .
shifts                         Y    Y    Y    Y    .    .    .    .    .
checkIns                       Y    Y    Y    Y    .    .    .    .    .
shiftAlerts                    Y    Y    Y    .    .    .    .    .    .
""")

EVENT_MATRIX = parse_matrix("""
                              own  man  sup  stf  col  o_m  o_o  dea  ano
connect                        Y    Y    Y    Y    Y    Y    Y    .    .
submission:new                 Y    Y    Y    Y    .    .    .    .    .
submission:reviewed            Y    Y    Y    Y    .    .    .    .    .
sync:changed                   Y    Y    Y    Y    .    .    .    .    .
checkin:flag                   Y    Y    Y    .    .    .    .    .    .
announcement:new               Y    Y    Y    Y    Y    Y    .    .    .
""")
